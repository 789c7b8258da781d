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
      title={`${formatCount(trendIds.length, 'damaged download')} on this phone`}
      text={
        removal.isError
          ? 'The removal failed. Try again.'
          : 'A trend that the module still has is downloaded again when you open it.'
      }
      action={{ label: 'Remove', onPress: () => removal.mutate(trendIds) }}
    />
  );
}
