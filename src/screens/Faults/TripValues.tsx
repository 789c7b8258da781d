import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SignalValues } from '../../components/SignalValues';
import { useRunTrendFinder } from '../../services/queries/runTrends';
import { useSignals } from '../../services/queries/signals';
import type { ActiveFault } from '../../utils/drive/faults';
import { summarizeSignals } from '../../utils/drive/signals';

export function TripValues({ moduleSerial, fault }: { moduleSerial: string; fault: ActiveFault }) {
  const { navigate } = useNavigation();
  const signals = useSignals(moduleSerial).data?.value.signals;
  const findTrend = useRunTrendFinder(moduleSerial);
  const trend = findTrend(fault.runIndex, fault.occurredAt);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = `At the moment of the ${fault.kind}`;

  return (
    <>
      <Section>
        <ListRow
          icon={Activity}
          tone="accent"
          title={title}
          subtitle={summarizeSignals(fault.signals)}
          onPress={signals && (() => setIsSheetVisible(true))}
        />
        {trend && (
          <ListRow
            icon={ChartLine}
            tone="accent"
            title="Trend of this run"
            onPress={() => navigate('Trend', { trendId: trend.id })}
          />
        )}
      </Section>
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <SignalValues signals={signals ?? []} values={fault.signals} />
      </Sheet>
    </>
  );
}
