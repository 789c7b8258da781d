import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/Badge';
import { CodeTile } from '../../components/CodeTile';
import { ListRow } from '../../components/ListRow';
import { formatTime } from '../../utils/dateFormat';
import { getFaultDurationS } from '../../utils/faultRanking';
import type { FaultLogEntry } from '../../utils/faults';
import { formatDuration, MISSING_VALUE } from '../../utils/numberFormat';

interface FaultLogRowProps {
  logId: string;
  entry: FaultLogEntry;
  name: string;
  /** An open entry of an old copy may have cleared since, so it is not called active. */
  isLogCurrent: boolean;
}

function renderDuration({ entry, isLogCurrent }: FaultLogRowProps) {
  if (entry.clearedAt === null) {
    return isLogCurrent ? <Badge label="Active" tone={entry.kind} /> : 'Not cleared';
  }
  const durationS = getFaultDurationS(entry);
  return durationS === null ? MISSING_VALUE : formatDuration(durationS);
}

export function FaultLogRow(props: FaultLogRowProps) {
  const { navigate } = useNavigation();
  const { logId, entry, name } = props;
  const { code, kind, index, occurredAt } = entry;
  return (
    <ListRow
      leading={<CodeTile code={code} tone={kind} />}
      title={name}
      subtitle={formatTime(occurredAt, 'seconds')}
      trailing={renderDuration(props)}
      onPress={() => navigate('FaultLogEntry', { kind, logId, index })}
    />
  );
}
