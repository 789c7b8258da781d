import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../redux/hooks';
import { copySet, exportSet, renameSet } from '../../redux/parameterSets/setActions';
import type { ParameterSet, SetLocation } from '../../utils/parameterSets/parameterSet';
import { validateSetName } from '../../utils/parameterSets/parameterSetName';
import { DeleteSheet } from './DeleteSheet';
import { NameSheet } from './NameSheet';
import { describeSetError, locationTexts, type ActionResult } from './setText';
import type { Definitions } from './useDefinitions';
import { useSetLists } from './useSetLists';
import { useSetMutation } from './useSetMutation';

interface SetActionsProps {
  set: ParameterSet;
  location: SetLocation;
  definitions: Definitions;
}

export function SetActions({ set, location, definitions }: SetActionsProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { crane, sets } = useSetLists();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const [result, setResult] = useState<ActionResult | null>(null);

  const reference = { location, id: set.id };
  const destination = location === 'phone' ? 'module' : 'phone';
  const otherCopy = sets[destination].find(({ id }) => id === set.id);
  const canChange = (target: SetLocation) => target === 'phone' || crane?.canWrite === true;
  const hasCopyAction = crane !== null && !otherCopy;
  const hasLockedAction = !canChange(location) || (hasCopyAction && !canChange(destination));
  const lockText = `Changing the module’s sets needs ${crane?.isConnected ? 'the technician code' : 'a connection'}.`;

  const showError = (error: unknown) => setResult({ tone: 'fault', text: describeSetError(error) });
  const rename = useSetMutation((name: string) => renameSet(reference, name));
  const copy = useSetMutation(() => copySet(set, destination));
  const share = useMutation({
    mutationFn: () => dispatch(exportSet(set, [...definitions.values()])),
    onMutate: () => setResult(null),
    onError: showError,
  });

  function showCopied(name: string) {
    setResult({ tone: 'run', text: `Copied to ${locationTexts[destination]} as “${name}”.` });
  }

  return (
    <>
      {result && <Notice {...result} />}
      <Section footnote={hasLockedAction ? lockText : undefined}>
        <ListRow
          icon={GitCompareArrows}
          title="Compare"
          onPress={() => navigation.navigate('ChooseComparison', reference)}
        />
        <ListRow
          icon={Share}
          title="Export"
          hasChevron={false}
          disabled={share.isPending}
          onPress={() => share.mutate()}
        />
        {hasCopyAction && (
          <ListRow
            icon={Copy}
            title={`Copy to ${locationTexts[destination]}`}
            hasChevron={false}
            disabled={copy.isPending || !canChange(destination)}
            onPress={() => copy.mutate(undefined, { onSuccess: showCopied, onError: showError })}
          />
        )}
        <ListRow
          icon={Pencil}
          title="Rename"
          hasChevron={false}
          onPress={() => setOpenSheet('rename')}
          disabled={!canChange(location)}
        />
        <ListRow
          icon={Trash}
          tone="fault"
          title="Delete"
          titleColor="fault"
          hasChevron={false}
          onPress={() => setOpenSheet('delete')}
          disabled={!canChange(location)}
        />
      </Section>
      {openSheet === 'rename' && (
        <NameSheet
          title={`Rename on ${locationTexts[location]}`}
          initialName={set.name}
          submitLabel="Save name"
          validateName={(name) => validateSetName(name, sets[location], set.id)}
          onSubmit={rename.mutateAsync}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteSheet
          reference={reference}
          name={set.name}
          craneName={crane?.craneName}
          hasOtherCopy={otherCopy !== undefined}
          onDeleted={navigation.goBack}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
