import GitCompare from 'lucide-react-native/icons/git-compare';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenCrane } from '../../redux/hooks';
import type {
  ConflictChoice,
  Inspection,
  InspectionConflict,
} from '../../utils/inspections/inspection';
import { listDifferences } from '../../utils/inspections/inspectionText';

const sides = [
  { choice: 'local', title: 'On this phone', keepLabel: 'Keep this phone’s version' },
  { choice: 'remote', title: 'From another phone', keepLabel: 'Keep the other version' },
] as const;

function describeConflict({ local, remote }: InspectionConflict): string {
  if (!local) return 'This inspection was deleted, but another phone holds a changed version.';
  if (!remote) {
    return 'This phone holds a changed version, but another phone deleted the inspection.';
  }
  return 'This phone and another phone hold different versions of this inspection.';
}

interface ConflictViewProps {
  inspection: Inspection;
  conflict: InspectionConflict;
  canChoose: boolean;
  onChoose(inspection: Inspection, choice: ConflictChoice): void;
}

export function ConflictView({ inspection, conflict, canChoose, onChoose }: ConflictViewProps) {
  const { craneName } = useOpenCrane();
  // With the versions that were on screen when the sheet opened.
  const [selection, setSelection] = useState<[Inspection, ConflictChoice] | null>(null);
  const isDeletion = selection !== null && conflict[selection[1]] === null;

  function confirmSelection() {
    setSelection(null);
    if (selection) onChoose(...selection);
  }

  return (
    <>
      <Notice tone="alarm" title="Choose which version to keep" text={describeConflict(conflict)} />
      {sides.map(({ choice, title, keepLabel }) => (
        <Card key={choice}>
          <CardHeader title={title} />
          <VersionSummary conflict={conflict} choice={choice} />
          <Button
            label={conflict[choice] ? keepLabel : 'Delete the inspection'}
            variant="secondary"
            disabled={!canChoose}
            onPress={() => setSelection([inspection, choice])}
          />
        </Card>
      ))}
      <ConfirmSheet
        isVisible={selection !== null}
        icon={GitCompare}
        title={isDeletion ? 'Delete this inspection?' : 'Keep this version?'}
        message={
          isDeletion
            ? `It is removed from ${craneName} and from every phone. This cannot be undone.`
            : `It becomes the record of ${craneName}, and the other change is discarded.`
        }
        confirmLabel={isDeletion ? 'Delete' : 'Keep version'}
        isDestructive={isDeletion}
        onConfirm={confirmSelection}
        onCancel={() => setSelection(null)}
      />
    </>
  );
}

interface VersionSummaryProps {
  conflict: InspectionConflict;
  choice: ConflictChoice;
}

function VersionSummary({ conflict, choice }: VersionSummaryProps) {
  const { local, remote } = conflict;
  if (!local || !remote) {
    return (
      <Text color="textMuted">{conflict[choice] ? 'Changed, as shown below.' : 'Deleted.'}</Text>
    );
  }
  const differences = listDifferences(local, remote);
  if (differences.length === 0) return <Text color="textMuted">The entries are the same.</Text>;
  return differences.map((difference, index) => (
    <Stack key={index} gap="none">
      <Text variant="caption" color="textMuted">
        {difference.label}
      </Text>
      <Text weight="medium">{difference[choice]}</Text>
    </Stack>
  ));
}
