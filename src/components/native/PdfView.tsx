import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../NativeViewsContext';

function PdfDocument({ uri, page, width, height, onPageChange, onError }: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document whenever a prop changes, so later pages go through setPage.
  const [initialPage] = useState(page);
  const visiblePageRef = useRef(page);

  useEffect(() => {
    // A jump to the page that the user has just scrolled into would interrupt the scroll.
    if (page !== visiblePageRef.current) pdfRef.current?.setPage(page);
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
  return <PdfDocument key={props.uri} {...props} />;
}
