import { Notice } from '../../components/Notice';
import { useOpenCrane } from '../../redux/hooks';
import { useTrendRemoval } from '../../services/queries/trendFiles';
import { formatCount } from '../../utils/format/numberFormat';

/** Reports the downloads that have no row because their descriptor is corrupt. */
export function CorruptDownloadsNotice({ trendIds }: { trendIds: readonly number[] }) {
  const removal = useTrendRemoval(useOpenCrane().serial);
  return (
    <Notice
      tone="alarm"
      title={formatCount(trendIds.length, 'damaged download')}
      text={
        removal.isError
          ? 'The removal failed. Try again.'
          : 'If the module still has a trend, opening it downloads it again.'
      }
      action={{ label: 'Remove', onPress: () => removal.mutate(trendIds) }}
    />
  );
}
