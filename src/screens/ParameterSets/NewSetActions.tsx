import { useMutation } from '@tanstack/react-query';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../redux/hooks';
import { addPhoneSet } from '../../redux/parameterSets/phoneSets';
import { saveDriveAsSet, type SavedDriveSet } from '../../redux/parameterSets/saveDriveAsSet';
import { pickSetFile } from '../../redux/parameterSets/setActions';
import { hasErrorCode } from '../../utils/appError';
import { describeError } from '../../utils/errorText';
import type { ParameterSet } from '../../utils/parameterSets/parameterSet';
import { validateSetName } from '../../utils/parameterSets/parameterSetName';
import { NameSheet } from './NameSheet';
import { SetFacts } from './SetFacts';
import { describeSetError, type ActionResult } from './setText';
import type { useSetLists } from './useSetLists';
import { useSetMutation } from './useSetMutation';

interface NewSetActionsProps extends Pick<ReturnType<typeof useSetLists>, 'crane' | 'sets'> {
  onResult(result: ActionResult | null): void;
}

function describeSavedSet({ set, phoneError, moduleError }: SavedDriveSet): ActionResult {
  const saved = `“${set.name}” is saved on`;
  if (phoneError) {
    return { tone: 'alarm', title: `${saved} the module only`, text: describeError(phoneError) };
  }
  if (!moduleError) return { tone: 'run', text: `${saved} this phone and on the module.` };
  if (hasErrorCode(moduleError, 'FORBIDDEN')) return { tone: 'run', text: `${saved} this phone.` };
  return { tone: 'alarm', title: `${saved} this phone only`, text: describeSetError(moduleError) };
}

/** The two ways to make a set: from the drive, and from a file. */
export function NewSetActions({ crane, sets, onResult }: NewSetActionsProps) {
  const dispatch = useAppDispatch();
  const [isNamingDriveSet, setIsNamingDriveSet] = useState(false);
  const saveDrive = useSetMutation((name: string) =>
    saveDriveAsSet(crane?.serial ?? '', { name, kind: 'user' }),
  );
  const pickFile = useMutation({
    mutationFn: () => dispatch(pickSetFile()),
    onMutate: () => onResult(null),
    onError: (error) =>
      onResult({ tone: 'fault', title: 'The file was not imported', text: describeError(error) }),
  });
  const pickedSet = pickFile.data;

  async function importSet(set: ParameterSet) {
    const name = await dispatch(addPhoneSet(set));
    onResult({ tone: 'run', text: `“${name}” is saved on this phone.` });
  }

  return (
    <>
      <Columns minColumnWidth={136}>
        <Button
          label={crane ? 'Import' : 'Import a file'}
          icon={FileInput}
          variant={crane ? 'secondary' : 'primary'}
          isBusy={pickFile.isPending}
          onPress={() => pickFile.mutate()}
        />
        {crane && (
          <Button
            label="New set"
            icon={Plus}
            disabled={!crane.isConnected}
            onPress={() => setIsNamingDriveSet(true)}
          />
        )}
      </Columns>
      {isNamingDriveSet && (
        <NameSheet
          title="New set from the drive"
          initialName=""
          submitLabel="Read and save"
          validateName={(name) => validateSetName(name, [...sets.phone, ...sets.module])}
          onSubmit={async (name) => onResult(describeSavedSet(await saveDrive.mutateAsync(name)))}
          onClose={() => setIsNamingDriveSet(false)}
        >
          <Text variant="caption" color="textMuted">
            Every parameter of {crane?.craneName} is saved on this phone
            {crane?.canWrite && ' and on the module'}. Nothing on the drive changes.
          </Text>
        </NameSheet>
      )}
      {pickedSet && (
        <NameSheet
          title="Import set"
          initialName={pickedSet.name}
          submitLabel="Save on this phone"
          validateName={(name) => validateSetName(name, sets.phone, pickedSet.id)}
          onSubmit={(name) => importSet({ ...pickedSet, name })}
          onClose={pickFile.reset}
        >
          <SetFacts set={pickedSet} />
        </NameSheet>
      )}
    </>
  );
}
