import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { ListRow } from '../../components/ListRow';
import { formatTime } from '../../utils/format/dateFormat';
import { formatDuration, formatPercent } from '../../utils/format/numberFormat';
import type { RunLogEntry } from '../../utils/history/eventLog';
import { directionLabels } from '../../utils/history/runText';
import { isOverload } from '../../utils/history/usageFigures';

const directionIcons = { up: ArrowUp, down: ArrowDown };

export function RunLogRow({ logId, run }: { logId: string; run: RunLogEntry }) {
  const { navigate } = useNavigation();
  const loadText = `${formatPercent(run.maxLoadPct)} ${isOverload(run) ? 'overload' : 'load'}`;
  return (
    <ListRow
      icon={directionIcons[run.direction]}
      tone={isOverload(run) ? 'alarm' : 'neutral'}
      title={directionLabels[run.direction]}
      subtitle={`${formatTime(run.startAt, 'seconds')} · ${loadText}`}
      subtitleColor={isOverload(run) ? 'alarm' : undefined}
      trailing={formatDuration(run.durationS)}
      onPress={() => navigate('RunLogEntry', { logId, index: run.index })}
    />
  );
}
