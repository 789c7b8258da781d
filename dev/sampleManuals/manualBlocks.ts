import { lightColors } from '../../src/components/theme/colors';
import {
  contentWidth,
  drawRule,
  margin,
  setTextStyle,
  type ManualDocument,
} from './manualDocument';

interface Entry {
  code: string;
  name: string;
  /** Right-aligned beside the name. */
  value: string;
  description?: string;
  steps?: string[];
  codeColor?: string;
}

const lineGap = 1.5;
const codeWidth = 54;
const valueWidth = 110;
const stepIndent = 22;

/** Starts a new page unless `height` fits on this one. */
function reserveHeight(document: ManualDocument, height: number) {
  if (document.y + height > document.page.maxY()) document.addPage();
}

export function writeParagraph(document: ManualDocument, text: string): void {
  setTextStyle(document, 'regular', 11).text(text, margin, document.y, { lineGap });
  document.y += 12;
}

export function writeHeading(document: ManualDocument, text: string): void {
  reserveHeight(document, 130);
  const { y } = document;
  document.roundedRect(margin, y, contentWidth, 22, 4).fill(lightColors.surfaceMuted);
  setTextStyle(document, 'bold', 11).text(text, margin + 8, y + 4.5);
  document.y = y + 30;
}

export function writeWarning(document: ManualDocument, text: string): void {
  const options = { width: contentWidth - 28, lineGap };
  const height = setTextStyle(document, 'regular', 11).heightOfString(text, options) + 38;
  reserveHeight(document, height);
  const { y } = document;
  document.rect(margin, y, contentWidth, height).fill(lightColors.alarmTint);
  document.rect(margin, y, 4, height).fill(lightColors.alarm);
  setTextStyle(document, 'bold', 10, lightColors.alarm).text('WARNING', margin + 16, y + 11);
  setTextStyle(document, 'regular', 11).text(text, margin + 16, y + 27, options);
  document.y = y + height + 16;
}

export function writeSteps(document: ManualDocument, steps: string[], left = margin): void {
  const options = { width: margin + contentWidth - left - stepIndent, lineGap };
  steps.forEach((text, index) => {
    reserveHeight(document, setTextStyle(document, 'regular', 10.5).heightOfString(text, options));
    const { y } = document;
    document.circle(left + 7.5, y + 6.5, 7.5).fill(lightColors.accentTint);
    setTextStyle(document, 'bold', 8.5, lightColors.accent);
    document.text(String(index + 1), left, y + 1.4, { width: 15, align: 'center' });
    setTextStyle(document, 'regular', 10.5).text(text, left + stepIndent, y, options);
    document.y += 6;
  });
}

/** A row of a reference table, kept on one page. */
export function writeEntry(document: ManualDocument, entry: Entry): void {
  const { code, name, value, description = '', steps = [], codeColor = lightColors.accent } = entry;
  const left = code ? margin + codeWidth : margin;
  const width = margin + contentWidth - left;
  setTextStyle(document, 'regular', 10.5);
  const textHeight = document.heightOfString([name, description, ...steps].join('\n'), {
    width: width - stepIndent,
    lineGap,
  });
  reserveHeight(document, textHeight + steps.length * 6 + 20);

  const { y } = document;
  setTextStyle(document, 'bold', 10.5, codeColor).text(code, margin, y);
  setTextStyle(document, 'regular', 10.5);
  document.text(value, left + width - valueWidth, y, { width: valueWidth, align: 'right' });
  const valueBottom = document.y;
  setTextStyle(document, 'bold', 10.5).text(name, left, y, { width: width - valueWidth });
  document.y = Math.max(document.y, valueBottom) + 2;
  setTextStyle(document, 'regular', 10, lightColors.textMuted);
  document.text(description, left, document.y, { width, lineGap });
  document.y += 5;
  writeSteps(document, steps, left);
  drawRule(document, document.y);
  document.y += 8;
}
