import { darkColors, lightColors } from './colors';
import { tones } from './tones';

// Relative luminance as WCAG 2 defines it.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const foregrounds = ['textMuted', ...Object.values(tones).map((tone) => tone.foreground)];
const backgrounds = ['background', 'surface', ...Object.values(tones).map((tone) => tone.tint)];
const pairs = [
  ['onAccent', 'accent'],
  ['onFault', 'fault'],
  ...foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background])),
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of 4.5 on every background', (_, colors) => {
  const failingPairs = pairs.filter(
    ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
