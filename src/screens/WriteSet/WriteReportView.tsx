import { StackActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ParameterChangeList } from '../../components/ParameterChangeList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateView } from '../../components/StateView';
import { WriteResultList } from '../../components/WriteResultList';
import { useAppSelector } from '../../redux/hooks';
import { phoneSets } from '../../redux/parameterSets/phoneSets';
import { useNearestCopy } from '../../redux/parameterSets/useParameterSet';
import type { WriteSetResult } from '../../redux/parameterSets/writeSet';
import { listSkippedRows } from './planSections';
import { UnfinishedWriteNotice } from './UnfinishedWriteNotice';
import { describeStopCause, isFullyWritten } from './writeText';

function WriteSummary({ result }: { result: WriteSetResult }) {
  const { formatCount } = useFormatter();
  const verifiedCount = result.results.filter(({ outcome }) => outcome === 'verified').length;
  const countText = `${verifiedCount} of ${formatCount(result.results.length, 'change')} verified.`;

  if (!result.isFinished) {
    const message = `Do not operate the hoist. ${describeStopCause(result.stopCause)} ${countText}`;
    return (
      <StateView
        variant="card"
        icon={TriangleAlert}
        tone="fault"
        title="The write has not finished"
        message={message}
      />
    );
  }
  if (!isFullyWritten(result)) {
    const message = `${countText} Check the others, or restore the backup, before the hoist is used.`;
    return (
      <StateView
        variant="card"
        icon={CircleAlert}
        tone="fault"
        title="Not every value was stored"
        message={message}
      />
    );
  }
  const message = `${result.results.length > 0 ? countText : 'The drive matches the set.'} Test the hoist without a load first.`;
  return (
    <>
      <UnfinishedWriteNotice />
      <StateView
        variant="card"
        icon={CircleCheck}
        tone="run"
        title="Set written"
        message={message}
      />
    </>
  );
}

export function WriteReportView({ result }: { result: WriteSetResult }) {
  const navigation = useNavigation();
  const backup = useNearestCopy(result.backupSetId);
  const backupName = useAppSelector((state) => phoneSets.selectAll(state)[backup.id]?.name);
  const skippedRows = listSkippedRows(result.plan);

  const footer = result.isFinished ? (
    <Button label="Done" onPress={() => navigation.dispatch(StackActions.pop())} />
  ) : (
    <Button
      label="Resolve the write"
      onPress={() => navigation.dispatch(StackActions.popTo('IncompleteWrite'))}
    />
  );

  return (
    <Screen footer={footer}>
      <WriteSummary result={result} />
      {result.sideEffects === null && (
        <Notice
          tone="alarm"
          text="The drive could not be read afterwards. A written value may have changed other parameters too."
        />
      )}
      <ParameterChangeList title="Also changed on the drive" changes={result.sideEffects ?? []} />
      <WriteResultList results={result.results} />
      {skippedRows.length > 0 && (
        <Section title={`Skipped (${skippedRows.length})`}>
          {skippedRows.map(({ code, title, subtitle }) => (
            <ListRow key={code} title={title} subtitle={subtitle} />
          ))}
        </Section>
      )}
      {result.isFinished && result.results.length > 0 && (
        <Section title="Backup">
          <ListRow
            title="Restore the backup"
            subtitle={backupName}
            onPress={() => navigation.dispatch(StackActions.replace('WriteSet', backup))}
          />
        </Section>
      )}
    </Screen>
  );
}
