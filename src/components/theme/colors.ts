export const lightColors = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E8ECF1',
  border: '#DCE1E8',
  text: '#0E1620',
  textMuted: '#526070',
  accent: '#1257D6',
  accentTint: '#E4EDFD',
  onAccent: '#FFFFFF',
  run: '#09703D',
  runTint: '#DFF4E8',
  alarm: '#8A5100',
  alarmTint: '#FFF0D1',
  fault: '#BB1F17',
  faultTint: '#FDE7E5',
  onFault: '#FFFFFF',
  chart1: '#1257D6',
  chart2: '#7A3FD1',
  chart3: '#006E7E',
  chart4: '#526070',
  backdrop: '#0E162099',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0B0F14',
  surface: '#151B23',
  surfaceMuted: '#212A35',
  border: '#28323E',
  text: '#F2F5F8',
  textMuted: '#9AA8B8',
  accent: '#74ABFF',
  accentTint: '#16294A',
  onAccent: '#06152E',
  run: '#4BD68F',
  runTint: '#102E20',
  alarm: '#FFC04D',
  alarmTint: '#35280C',
  fault: '#FF857B',
  faultTint: '#3B1614',
  onFault: '#2B0604',
  chart1: '#74ABFF',
  chart2: '#C0A0FF',
  chart3: '#4FD2E0',
  chart4: '#9AA8B8',
  backdrop: '#020407B8',
};

/** For the mark only, in both themes. */
export const brandColors = { background: '#FFC21A', foreground: '#0E1620' };

const chartColorNames = ['chart1', 'chart2', 'chart3', 'chart4'] as const;

export function getChartColorName(seriesIndex: number): ColorName {
  return chartColorNames[seriesIndex % chartColorNames.length] ?? 'chart1';
}
