import { useNavigation } from '@react-navigation/native';
import FileSliders from 'lucide-react-native/icons/file-sliders';
import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ParameterChangeRow, sortSafetyFirst } from '../../components/ParameterChangeList';
import { QueryErrorView } from '../../components/QueryErrorView';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { createSection, SectionedList } from '../../components/SectionedList';
import { Skeleton } from '../../components/Skeleton';
import { useOpenCrane } from '../../redux/hooks';
import { useNearestCopy, useParameterSet } from '../../redux/parameterSets/useParameterSet';
import type { IncompleteWrite } from '../../services/module/incompleteWrite';
import { useParameters } from '../../services/queries/parameters';
import { hasErrorCode } from '../../utils/appError';
import { listChanges } from '../../utils/parameters/parameterChange';
import { incompleteWriteText } from '../../utils/parameterSets/incompleteWriteText';
import { AcceptRow } from './AcceptRow';

export function IncompleteWriteReview({ write }: { write: IncompleteWrite }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const crane = useOpenCrane();
  const backupReference = useNearestCopy(write.backupSetId);
  const backup = useParameterSet(backupReference);
  const { query, reading, isCurrent } = useParameters(crane.serial);

  // Values from before the write would show no difference at all.
  const parameters = isCurrent && query.isFetchedAfterMount ? reading?.parameters : undefined;
  const backupValues = backup.set?.values;
  const differences = useMemo(() => {
    if (!parameters || !backupValues) return null;
    return sortSafetyFirst(listChanges(parameters, backupValues)).map(
      ({ parameter, newValue }) => ({
        parameter: { ...parameter, value: newValue },
        newValue: parameter.value,
      }),
    );
  }, [parameters, backupValues]);

  function renderReadState() {
    if (!crane.isConnected) {
      return <Notice text="Connect to the crane to see what was written, and to resolve it." />;
    }
    if (hasErrorCode(backup.error, 'NOT_FOUND')) {
      return (
        <Notice
          tone="alarm"
          text="The backup is no longer on the module. Write a set to the end to clear the warning."
        />
      );
    }
    if (differences) {
      return (
        differences.length === 0 && <Notice text="The drive has the same values as the backup." />
      );
    }
    const { error, refetch } = backup.error ? backup : query;
    if (error) {
      const subject = backup.error ? 'the backup' : 'the drive';
      return <QueryErrorView variant="card" subject={subject} error={error} onRetry={refetch} />;
    }
    return <Skeleton layout="values" count={3} label="Comparing the drive with the backup" />;
  }

  const header = (
    <>
      <Notice
        tone="fault"
        title={incompleteWriteText}
        text={`Set “${write.setName}” (${formatDateTime(write.startedAt)}). Unless another phone is still writing it, the drive may have a mix of old and new values.`}
      />
      {crane.isConnected && !crane.canWrite && (
        <ReadOnlyNotice onUnlock={() => navigation.navigate('Unlock')} />
      )}
      {renderReadState()}
      {crane.canWrite && (
        <Section>
          <ListRow
            icon={FileSliders}
            title="Write a set"
            subtitle="The same one, or another"
            onPress={() => navigation.navigate('ParameterSets')}
          />
          {parameters && differences && (
            <AcceptRow write={write} parameters={parameters} differences={differences} />
          )}
        </Section>
      )}
    </>
  );
  const section = createSection('Changed from the backup', differences ?? [], (change) => (
    <ParameterChangeRow {...change} />
  ));

  return (
    <Screen
      layout="list"
      footer={
        <Button
          label="Restore the backup…"
          disabled={!crane.canWrite || !backup.set}
          onPress={() => navigation.navigate('WriteSet', backupReference)}
        />
      }
    >
      <SectionedList header={header} sections={[section]} hasFooter />
    </Screen>
  );
}
