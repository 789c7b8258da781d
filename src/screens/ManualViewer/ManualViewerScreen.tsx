import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { useNativeViews } from '../../components/NativeViewsContext';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { downloadedManuals, saveLastPage } from '../../redux/manuals/downloadedManuals';
import { useServices } from '../../services/ServicesContext';
import type { DownloadedManual } from '../../utils/manuals';
import { PageControls } from './PageControls';

export function ManualViewerScreen({ navigation, route }: ScreenProps<'ManualViewer'>) {
  const downloaded = useAppSelector(downloadedManuals.selectAll)[route.params.manualKey];
  const [failedFileId, setFailedFileId] = useState<string | null>(null);

  if (!downloaded || downloaded.fileId === failedFileId) {
    return (
      <Screen>
        <StateView
          icon={FileX}
          tone="fault"
          title="This manual could not be opened"
          message="Remove it from the phone, then download it again."
          action={{ label: 'Back to manuals', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  // An update that finishes in the background replaces the file.
  return (
    <ManualPages
      key={downloaded.fileId}
      downloaded={downloaded}
      onError={() => setFailedFileId(downloaded.fileId)}
    />
  );
}

function ManualPages({ downloaded, onError }: { downloaded: DownloadedManual; onError(): void }) {
  const dispatch = useAppDispatch();
  const { files } = useServices().manuals;
  const { PdfView } = useNativeViews();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [page, setPage] = useState(downloaded.lastPage);
  const [pageCount, setPageCount] = useState<number | null>(null);

  function changePage(nextPage: number) {
    setPage(nextPage);
    // A full disk must not interrupt reading.
    dispatch(saveLastPage(downloaded, nextPage)).catch(() => undefined);
  }

  return (
    <Screen
      layout="list"
      footer={<PageControls page={page} pageCount={pageCount} onChange={changePage} />}
    >
      <Stack
        isFlexible
        testID="manual-pages"
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        {layout && (
          <PdfView
            uri={files.getUri(downloaded.fileId)}
            page={page}
            width={layout.width}
            height={layout.height}
            onPageChange={(visiblePage, totalCount) => {
              setPageCount(totalCount);
              changePage(visiblePage);
            }}
            onError={onError}
          />
        )}
      </Stack>
    </Screen>
  );
}
