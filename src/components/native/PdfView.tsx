import { useLayoutEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../NativeViewsContext';

function PdfDocument({ uri, page, width, height, onPageChange, onError }: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  // The library reloads the document whenever a prop changes, so later pages go through setPage.
  const [initialPage] = useState(page);
  const visiblePageRef = useRef(page);

  // A passive effect could run after the next scroll event, and would then jump back.
  useLayoutEffect(() => {
    // A jump to the page that the user has just scrolled into would interrupt the scroll.
    if (page === visiblePageRef.current) return;
    visiblePageRef.current = page;
    pdfRef.current?.setPage(page);
  }, [page]);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPage}
      trustAllCerts={false}
      // Fits the page width.
      fitPolicy={0}
      maxScale={5}
      style={{ width, height, backgroundColor: 'transparent' }}
      renderActivityIndicator={() => <ActivityIndicator />}
      onPageChanged={(visiblePage, pageCount) => {
        visiblePageRef.current = visiblePage;
        onPageChange(visiblePage, pageCount);
      }}
      onError={() => onError()}
    />
  );
}

export function PdfView(props: PdfViewProps) {
  // On a resize, such as by a banner, iOS reloads at the `page` prop, so that must be current.
  return <PdfDocument key={`${props.uri} ${props.width}x${props.height}`} {...props} />;
}
