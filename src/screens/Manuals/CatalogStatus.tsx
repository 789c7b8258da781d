import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useFormatter } from '../../components/FormatterContext';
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
      title: 'The crane’s Wi-Fi has no internet',
      message: `Disconnect from ${crane.craneName} to download manuals.`,
      action: {
        label: 'Disconnect',
        // The crane stays open offline, which keeps this screen.
        onPress: () => void session.openOffline(crane.serial).then(refetch),
      },
    };
  }
  return {
    title: 'The manual library does not answer',
    message: 'Check the phone’s internet connection.',
    action: { label: isFetching ? 'Trying…' : 'Try again', onPress: refetch },
  };
}

/** Stands above a list that may be out of date. Renders nothing while the catalogue answers. */
export function CatalogNotice({ query }: { query: CatalogQuery }) {
  const { formatDateTime } = useFormatter();
  const { title, message, action } = useOfflineAdvice(query);
  if (query.availability === 'available') return null;

  const copyText = query.copy ? ` List updated: ${formatDateTime(query.copy.copiedAtMs)}.` : '';
  return <Notice icon={CloudOff} title={title} text={message + copyText} action={action} />;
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
      message={`${advice.title}. ${advice.message}`}
      action={advice.action}
    />
  );
}
