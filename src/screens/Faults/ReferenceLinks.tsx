import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HistoryIcon from 'lucide-react-native/icons/history';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { useFaultLog } from '../../services/queries/logs';
import { findFaultDefinition, formatFaultTitle } from '../../utils/drive/faults';

export function ReferenceLinks(props: { moduleSerial: string; hasActiveFault: boolean }) {
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormatter();
  const catalog = useFaultCatalog(props.moduleSerial).data?.value.entries ?? [];
  const lastEntry = useFaultLog(props.moduleSerial, 'fault').data?.value.entries.at(-1);
  const lastFault = lastEntry && findFaultDefinition(catalog, lastEntry);

  return (
    <Section title="Look up">
      {!props.hasActiveFault && lastFault && (
        <ListRow
          icon={HistoryIcon}
          title={formatFaultTitle(lastFault)}
          subtitle={`Last fault · ${formatDateTime(lastEntry.occurredAt)}`}
          onPress={() => navigate('FaultDetail', { code: lastFault.code, kind: 'fault' })}
        />
      )}
      <ListRow
        icon={BookOpen}
        title="Fault reference"
        subtitle="Every code with its steps, also offline"
        onPress={() => navigate('FaultReference')}
      />
    </Section>
  );
}
