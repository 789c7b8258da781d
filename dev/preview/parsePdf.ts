// Importing the worker makes PDF.js run it on the main thread, without a worker URL.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface LoadedDocument {
  pdf: PDFDocumentProxy;
  /** Height divided by width, of the first page. */
  aspectRatio: number;
}

export async function parsePdf(bytes: Uint8Array): Promise<LoadedDocument> {
  const pdf = await getDocument({ data: bytes, isEvalSupported: false }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pdf, aspectRatio: height / width };
}
