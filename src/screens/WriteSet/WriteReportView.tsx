import { StackActions, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ParameterChangeRow, sortSafetyFirst } from '../../components/ParameterChangeList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { createSection, SectionedList } from '../../components/SectionedList';
import { groupWriteResults, WriteResultRow } from '../../components/WriteResultList';
import { useAppSelector } from '../../redux/hooks';
import { phoneSets } from '../../redux/parameterSets/phoneSets';
import { useNearestCopy } from '../../redux/parameterSets/useParameterSet';
import type { WriteSetResult } from '../../redux/parameterSets/writeSet';
import { createSkippedSection } from './planSections';
import { UnfinishedWriteNotice } from './UnfinishedWriteNotice';
import { WriteSummary } from './WriteSummary';

function createReportSections({ sideEffects, results, plan }: WriteSetResult) {
  return [
    createSection('Also changed on the drive', sortSafetyFirst(sideEffects ?? []), (change) => (
      <ParameterChangeRow {...change} />
    )),
    ...groupWriteResults(results).map(({ title, color, members }) =>
      createSection(title, members, (result) => <WriteResultRow result={result} color={color} />),
    ),
    createSkippedSection(plan),
  ];
}

export function WriteReportView({ result }: { result: WriteSetResult }) {
  const navigation = useNavigation();
  const backup = useNearestCopy(result.backupSetId);
  const backupName = useAppSelector((state) => phoneSets.selectAll(state)[backup.id]?.name);

  const header = (
    <>
      {result.isFinished && <UnfinishedWriteNotice />}
      <WriteSummary report={result} />
      {result.sideEffects === null && (
        <Notice
          tone="alarm"
          text="The drive could not be read afterwards. A written value may have changed other parameters too."
        />
      )}
      {result.isFinished && result.results.length > 0 && (
        <Section>
          <ListRow
            icon={Archive}
            title="Restore the backup…"
            subtitle={backupName}
            onPress={() => navigation.dispatch(StackActions.replace('WriteSet', backup))}
          />
        </Section>
      )}
    </>
  );
  const footer = result.isFinished ? (
    <Button label="Done" onPress={() => navigation.dispatch(StackActions.pop())} />
  ) : (
    <Button
      label="Resolve the write"
      onPress={() => navigation.dispatch(StackActions.popTo('IncompleteWrite'))}
    />
  );

  return (
    <Screen layout="list" footer={footer}>
      <SectionedList header={header} sections={createReportSections(result)} hasFooter />
    </Screen>
  );
}
