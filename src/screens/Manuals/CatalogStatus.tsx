import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { selectOpenCrane, useAppSelector } from '../../redux/hooks';
import type { CatalogQuery } from '../../services/queries/manualCatalog';
import { useServices } from '../../services/ServicesContext';
import { errorTexts } from '../../utils/errorText';

/** Why nothing can be downloaded, and the way out. */
function useOfflineAdvice({ availability, isFetching, refetch }: CatalogQuery) {
  const { session } = useServices();
  const crane = useAppSelector(selectOpenCrane);

  if (availability === 'joinedToModule' && crane) {
    return {
      cause: 'The crane’s Wi-Fi has no internet',
      remedy: `Disconnect from ${crane.craneName} to download manuals.`,
      action: {
        label: 'Disconnect',
        // The crane stays open offline, which keeps this screen.
        onPress: () => void session.openOffline(crane.serial).then(refetch),
      },
    };
  }
  return {
    cause: 'The manual library cannot be reached',
    remedy: 'Check the phone’s internet connection.',
    action: { label: isFetching ? 'Trying…' : 'Try again', isBusy: isFetching, onPress: refetch },
  };
}

/** Stands above a list that may be out of date. Renders nothing while the catalogue answers. */
export function CatalogNotice({ query }: { query: CatalogQuery }) {
  const { cause, action } = useOfflineAdvice(query);
  if (query.availability === 'available') return null;
  return <Notice icon={CloudOff} text={cause} action={action} />;
}

/** Stands in place of a list without rows. */
export function EmptyCatalogView({ query, title }: { query: CatalogQuery; title: string }) {
  const advice = useOfflineAdvice(query);

  if (query.isLoading) return <Skeleton count={2} label="Loading manuals" />;
  if (query.availability === 'available') {
    return (
      <StateView
        icon={BookOpen}
        tone="neutral"
        title={title}
        message="None have been published yet. Check again later, or ask the drive’s supplier."
        secondaryAction={{ label: 'Check again', isBusy: query.isFetching, onPress: query.refetch }}
      />
    );
  }
  return (
    <StateView
      icon={CloudOff}
      tone="neutral"
      title={errorTexts.CATALOG_UNREACHABLE}
      message={`${advice.cause}. ${advice.remedy}`}
      action={advice.action}
    />
  );
}
