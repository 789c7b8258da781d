import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

import { brandColors, lightColors } from '../../src/components/theme/colors';

export type ManualDocument = PDFKit.PDFDocument;

export interface Cover {
  driveModel: string;
  name: string;
  version: string;
}

export interface Chapter {
  title: string;
  write(document: ManualDocument): void;
}

// A5, which stays legible at the width of a phone. Lengths are in points.
const pageSize = { width: 420, height: 595 };
const footerY = pageSize.height - 32;
const coverBandHeight = 290;

export const margin = 32;
export const contentWidth = pageSize.width - 2 * margin;

const fontPaths = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

export function setTextStyle(
  document: ManualDocument,
  weight: keyof typeof fontPaths,
  size: number,
  color = lightColors.text,
): ManualDocument {
  return document.font(weight).fontSize(size).fillColor(color);
}

export function drawRule(document: ManualDocument, y: number): void {
  document.rect(margin, y, contentWidth, 0.6).fill(lightColors.border);
}

function drawCover(document: ManualDocument, { driveModel, name, version }: Cover) {
  document.rect(0, 0, pageSize.width, coverBandHeight).fill(brandColors.foreground);
  document.rect(0, coverBandHeight, pageSize.width, 6).fill(brandColors.background);
  // A trolley on its girder, with two falls of rope and a hook.
  document
    .path('M236 44H420M236 58H420M316 58h52v22h-52zM334 80v46M350 80v46M326 126h32v24h-32z')
    .path('M342 150v12c0 8 17 8 17 24a17 17 0 0 1-34 0')
    .lineWidth(4)
    .lineCap('round')
    .lineJoin('round')
    .stroke(brandColors.background);
  setTextStyle(document, 'bold', 11, brandColors.background).text('HOIST DRIVE', margin, 170);
  setTextStyle(document, 'bold', 40, lightColors.surface).text(driveModel);
  setTextStyle(document, 'regular', 18, lightColors.surface).text(name);
  setTextStyle(document, 'regular', 9, lightColors.textMuted).text(
    `Version ${version}. A sample for a simulated drive: never use it on a real crane.`,
    margin,
    footerY - 36,
  );
}

function drawContents(document: ManualDocument, entries: { title: string; page: number }[]) {
  setTextStyle(document, 'bold', 14).text('Contents', margin, coverBandHeight + 32);
  entries.forEach(({ title, page }, index) => {
    const y = coverBandHeight + 62 + index * 26;
    setTextStyle(document, 'regular', 11).text(`${index + 1}   ${title}`, margin, y);
    document.text(String(page), margin, y, { width: contentWidth, align: 'right' });
    drawRule(document, y + 19);
  });
}

function drawFooter(document: ManualDocument, title: string, page: number) {
  // pdfkit starts a new page for text below the bottom margin.
  document.page.margins.bottom = 0;
  drawRule(document, footerY - 8);
  setTextStyle(document, 'regular', 8, lightColors.textMuted)
    .text(title, margin, footerY)
    .text(String(page), margin, footerY, { width: contentWidth, align: 'right' });
}

function writeChapterTitle(document: ManualDocument, chapterNumber: number, title: string) {
  setTextStyle(document, 'bold', 9, lightColors.accent).text(`CHAPTER ${chapterNumber}`);
  setTextStyle(document, 'bold', 22).text(title);
  document.y += 12;
}

/** The same arguments give the same bytes. */
export function renderManual(title: string, cover: Cover, chapters: Chapter[]): Promise<Buffer> {
  const document = new PDFDocument({
    size: [pageSize.width, pageSize.height],
    margins: { top: margin, left: margin, right: margin, bottom: 50 },
    bufferPages: true,
    // pdfkit derives the file's id from this, and defaults to the current time.
    info: { Title: title, CreationDate: new Date('2027-01-01T00:00:00Z') },
  });
  for (const [weight, path] of Object.entries(fontPaths)) {
    document.registerFont(weight, require.resolve(path));
  }

  drawCover(document, cover);
  const contents = chapters.map((chapter, index) => {
    const page = document.addPage().bufferedPageRange().count;
    writeChapterTitle(document, index + 1, chapter.title);
    chapter.write(document);
    return { title: chapter.title, page };
  });

  document.switchToPage(0);
  drawContents(document, contents);
  for (let pageIndex = 1; pageIndex < document.bufferedPageRange().count; pageIndex += 1) {
    document.switchToPage(pageIndex);
    drawFooter(document, title, pageIndex + 1);
  }
  document.end();
  return buffer(document);
}
