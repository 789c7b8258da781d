import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import { useSettingsUpdate } from '../../services/queries/moduleSettings';
import { useInterval } from '../../services/queries/useInterval';
import { useServices } from '../../services/ServicesContext';
import { maxClockOffsetS } from '../../utils/crane/sessionState';
import { describeError } from '../../utils/errorText';
import { formatDuration } from '../../utils/format/numberFormat';

const clockRefreshIntervalMs = 1000;

function describeClockOffset(offsetS: number): string {
  if (Math.abs(offsetS) <= maxClockOffsetS) return 'Within 2 minutes of this phone';
  return `${formatDuration(Math.abs(offsetS))} ${offsetS > 0 ? 'ahead of' : 'behind'} this phone`;
}

function ClockComparison({ offsetS }: { offsetS: number }) {
  const { clock } = useServices().adapters;
  const { formatFullDateTime } = useFormatter();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useInterval(() => setNowMs(clock.now()), clockRefreshIntervalMs);
  return (
    <Section>
      <ValueRow label="Module" value={formatFullDateTime(nowMs + offsetS * 1000)} />
      <ValueRow label="This phone" value={formatFullDateTime(nowMs)} />
    </Section>
  );
}

export function ClockRow() {
  const { clock } = useServices().adapters;
  const { serial, craneName, isConnected, canWrite } = useOpenCrane();
  const offsetS = useAppSelector((state) => state.session.clockOffsetS);
  const update = useSettingsUpdate(serial);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isClockOff = isConnected && Math.abs(offsetS) > maxClockOffsetS;

  function closeSheet() {
    setIsSheetVisible(false);
    update.reset();
  }

  function setClock() {
    update.mutate({ clock: new Date(clock.now()).toISOString() }, { onSuccess: closeSheet });
  }

  return (
    <>
      <ListRow
        icon={Clock}
        tone={isClockOff ? 'alarm' : undefined}
        title="Module clock"
        subtitle={isConnected ? describeClockOffset(offsetS) : 'Shown while connected'}
        subtitleColor={isClockOff ? 'alarm' : undefined}
        onPress={canWrite ? () => setIsSheetVisible(true) : undefined}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        icon={Clock}
        tone="accent"
        title="Set the module clock?"
        message={`${craneName} takes this phone’s time. Earlier log entries keep theirs.`}
        confirmLabel="Set clock"
        isBusy={update.isPending}
        isConfirmDisabled={!canWrite}
        onConfirm={setClock}
        onCancel={closeSheet}
      >
        {isConnected && <ClockComparison offsetS={offsetS} />}
        {update.error && <Notice tone="fault" text={describeError(update.error)} />}
      </ConfirmSheet>
    </>
  );
}
