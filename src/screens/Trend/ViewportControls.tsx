import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatTrendTime } from '../../utils/trends/trendTime';
import type { TrendViewport } from './useTrendViewport';

/** What the gestures do, as buttons: for gloves, one hand and screen readers. */
export function ViewportControls({ viewport }: { viewport: TrendViewport }) {
  const { cursorS, stepCursor, zoomIn, zoomOut, canZoomIn, canZoomOut } = viewport;
  const timeText = formatTrendTime(cursorS);

  return (
    <Stack direction="row" gap="sm">
      <Stack direction="row" gap="none" isFlexible>
        <IconButton icon={ChevronLeft} label="Move cursor earlier" onPress={() => stepCursor(-1)} />
        <Stack accessible role="group" aria-label={`Cursor: ${timeText}`} gap="none" isFlexible>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
            Cursor
          </Text>
          <Text weight="semibold" align="center" isTabular maxFontSizeMultiplier={1.2}>
            {timeText}
          </Text>
        </Stack>
        <IconButton icon={ChevronRight} label="Move cursor later" onPress={() => stepCursor(1)} />
      </Stack>
      <IconButton icon={ZoomOut} label="Zoom out" disabled={!canZoomOut} onPress={zoomOut} />
      <IconButton icon={ZoomIn} label="Zoom in" disabled={!canZoomIn} onPress={zoomIn} />
    </Stack>
  );
}
