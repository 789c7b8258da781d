import { useMutation, useQueryClient } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ParameterChangeList } from '../../components/ParameterChangeList';
import { useOpenCrane } from '../../redux/hooks';
import type { IncompleteWrite } from '../../services/module/incompleteWrite';
import { refreshParameters } from '../../services/queries/parameters';
import { useServices } from '../../services/ServicesContext';
import { describeError } from '../../utils/errorText';
import type { Parameter } from '../../utils/parameters/parameter';
import type { ParameterChange } from '../../utils/parameters/parameterChange';

interface Review {
  write: IncompleteWrite;
  parameters: readonly Parameter[];
  differences: readonly ParameterChange[];
}

export function AcceptRow(currentReview: Review) {
  const { session, parameterSets } = useServices();
  const queryClient = useQueryClient();
  const { serial, craneName } = useOpenCrane();
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useMutation({
    mutationFn: ({ write, parameters }: Review) =>
      parameterSets.acceptIncompleteWrite(session.getConnection(serial), write, parameters),
    onError: () => refreshParameters(queryClient, serial),
  });

  function closeSheet() {
    setIsConfirming(false);
    acceptance.reset();
  }

  return (
    <>
      <ListRow
        icon={ListChecks}
        title="Accept the current values"
        subtitle="Keeps the drive as it is now"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={TriangleAlert}
        title="Accept the current values?"
        message={`${craneName} (serial ${serial}) keeps its current values, and the warning is cleared on every phone. Accept only if the hoist is safe to operate with them.`}
        confirmLabel="Accept and clear warning"
        isBusy={acceptance.isPending}
        onConfirm={() => acceptance.mutate(currentReview)}
        onCancel={closeSheet}
      >
        <ParameterChangeList title="Changed from the backup" changes={currentReview.differences} />
        {acceptance.error && <Notice tone="fault" text={describeError(acceptance.error)} />}
      </ConfirmSheet>
    </>
  );
}
