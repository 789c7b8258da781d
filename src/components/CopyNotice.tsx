import HistoryIcon from 'lucide-react-native/icons/history';

import { describeError } from '../utils/errorText';
import { useFormatter } from './FormatterContext';
import { Notice } from './Notice';

interface CopyNoticeProps {
  isConnected: boolean;
  /** A query whose data is a copy on the phone. */
  query: { data?: { copiedAtMs: number }; error: unknown; refetch(): unknown };
}

/** Marks data that is not current, with the time of its copy. Renders nothing for current data. */
export function CopyNotice({ isConnected, query }: CopyNoticeProps) {
  const { formatDateTime } = useFormatter();
  if (!query.data || (isConnected && !query.error)) return null;

  const copyText = `Copy on this phone · ${formatDateTime(query.data.copiedAtMs)}`;
  if (!isConnected) return <Notice icon={HistoryIcon} text={copyText} />;
  return (
    <Notice
      tone="alarm"
      title={copyText}
      text={describeError(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
