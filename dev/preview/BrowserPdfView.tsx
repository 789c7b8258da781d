import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { PdfViewProps } from '../../src/components/NativeViewsContext';
import type { FilesAdapter } from '../../src/services/deviceAdapters';
import { BrowserPdfPage } from './BrowserPdfPage';
import type { LoadedDocument } from './parsePdf';

const pageGap = 8;
/** Pages further than this from the current one are not drawn. */
const drawnPageDistance = 3;

/** PDF.js is a separate bundle. Metro serves one only for a file inside this project's root. */
async function loadDocument(bytes: Uint8Array): Promise<LoadedDocument> {
  const { parsePdf } = await import('./parsePdf');
  return parsePdf(bytes);
}

function PageList(props: PdfViewProps & LoadedDocument) {
  const { pdf, aspectRatio, page, width, height, onPageChange, onError } = props;
  const listRef = useRef<HTMLDivElement>(null);
  const pageWidth = width - 2 * pageGap;
  const pageHeight = Math.round(pageWidth * aspectRatio);
  const pagePitch = pageHeight + pageGap;
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);

  useLayoutEffect(() => {
    const list = listRef.current;
    // A jump to the page that the user has just scrolled into would interrupt the scroll.
    if (list && getVisiblePage(list, pagePitch) !== page) list.scrollTop = (page - 1) * pagePitch;
  }, [page, pagePitch, height]);

  return (
    <div
      ref={listRef}
      role="document"
      aria-label="Pages"
      tabIndex={0}
      style={{
        position: 'absolute',
        width,
        height,
        overflow: 'hidden auto',
        scrollbarWidth: 'none',
      }}
      onScroll={({ currentTarget }) => {
        const visiblePage = getVisiblePage(currentTarget, pagePitch);
        if (visiblePage !== page) onPageChange(visiblePage, pdf.numPages);
      }}
    >
      {/* The height lets the last page scroll to the top. */}
      <div style={{ height: (pdf.numPages - 1) * pagePitch + Math.max(height, pagePitch) }}>
        {pageNumbers
          .filter((pageNumber) => Math.abs(pageNumber - page) <= drawnPageDistance)
          .map((pageNumber) => (
            <BrowserPdfPage
              key={`${pageNumber}/${pageWidth}`}
              pdf={pdf}
              pageNumber={pageNumber}
              frame={{
                left: pageGap,
                top: (pageNumber - 1) * pagePitch + pageGap,
                width: pageWidth,
                height: pageHeight,
              }}
              onError={onError}
            />
          ))}
      </div>
    </div>
  );
}

function getVisiblePage({ scrollTop, scrollHeight, clientHeight }: Element, pagePitch: number) {
  const lastIndex = Math.floor((scrollHeight - clientHeight) / pagePitch);
  return Math.min(Math.round(scrollTop / pagePitch), lastIndex) + 1;
}

export function createBrowserPdfView(files: FilesAdapter) {
  return function BrowserPdfView(props: PdfViewProps) {
    const [loaded, setLoaded] = useState<LoadedDocument | null>(null);
    const handleError = useEffectEvent(() => props.onError());
    const handleLoad = useEffectEvent((result: LoadedDocument) => {
      const pageCount = result.pdf.numPages;
      setLoaded(result);
      props.onPageChange(Math.min(props.page, pageCount), pageCount);
    });

    useEffect(() => {
      let isMounted = true;
      const loading = files.readBytes(props.uri).then(loadDocument);
      loading.then(
        (result) => isMounted && handleLoad(result),
        () => isMounted && handleError(),
      );
      return () => {
        isMounted = false;
        loading.then(({ pdf }) => pdf.destroy()).catch(() => undefined);
      };
    }, [props.uri]);

    return loaded && <PageList {...props} {...loaded} />;
  };
}
