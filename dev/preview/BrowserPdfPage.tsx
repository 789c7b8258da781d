import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

interface BrowserPdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  frame: { left: number; top: number; width: number; height: number };
  onError(): void;
}

/** Draws one page. Once it is drawn, the page's text is its accessible name. */
export function BrowserPdfPage({ pdf, pageNumber, frame, onError }: BrowserPdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [text, setText] = useState('');
  const handleError = useEffectEvent(() => onError());

  useEffect(() => {
    let isMounted = true;

    async function drawPage() {
      const page = await pdf.getPage(pageNumber);
      const canvasContext = canvasRef.current?.getContext('2d');
      if (!canvasContext) return;
      const scale = (frame.width * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      canvasContext.canvas.width = viewport.width;
      canvasContext.canvas.height = viewport.height;
      await page.render({ canvasContext, viewport }).promise;
      const { items } = await page.getTextContent();
      setText(items.map((item) => ('str' in item ? item.str : '')).join(' '));
    }

    drawPage().catch(() => isMounted && handleError());
    return () => void (isMounted = false);
  }, [pdf, pageNumber, frame.width]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${pageNumber}: ${text}`}
      style={{
        ...frame,
        position: 'absolute',
        objectFit: 'contain',
        background: 'white',
        boxShadow: '0 0 0 1px #0002',
      }}
    />
  );
}
