import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { forgetModule } from '../../redux/forgetModule';
import { useAppDispatch, useOpenCrane } from '../../redux/hooks';
import { getModuleDirectory } from '../../services/storage/copyStore';
import { describeError } from '../../utils/errorText';
import { UnsentInspections } from './UnsentInspections';

export function ForgetModuleRow() {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { serial, craneName } = useOpenCrane();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const forgetting = useMutation({
    mutationFn: () => dispatch(forgetModule(serial, getModuleDirectory(serial))),
    onSuccess: () => queryClient.removeQueries({ queryKey: [serial] }),
  });

  function closeSheet() {
    setIsSheetVisible(false);
    forgetting.reset();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="fault"
        title="Forget module"
        titleColor="fault"
        subtitle="Removes this crane from the phone"
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        icon={Trash}
        title={`Forget ${craneName}?`}
        message="This phone loses the Wi-Fi password and its copies of the crane’s logs, trends and inspections. Your parameter sets stay, and nothing changes on the module."
        confirmLabel="Forget"
        isDestructive
        isBusy={forgetting.isPending}
        onConfirm={forgetting.mutate}
        onCancel={closeSheet}
      >
        <UnsentInspections />
        {forgetting.error && <Notice tone="fault" text={describeError(forgetting.error)} />}
      </ConfirmSheet>
    </>
  );
}
