import { useMutation, useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';

import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useOpenCrane } from '../../redux/hooks';
import { shareServiceReport } from '../../redux/reports';
import { readReportData } from '../../services/queries/reportData';
import { useServices } from '../../services/ServicesContext';
import { describeError } from '../../utils/errorText';

export function ShareReportButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { serial } = useOpenCrane();
  const services = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const share = useMutation({
    mutationFn: async () =>
      dispatch(shareServiceReport(serial, await readReportData(services, queryClient, serial))),
  });

  return (
    <>
      {share.error && <Notice tone="fault" text={describeError(share.error)} />}
      <Button
        label={share.isPending ? 'Preparing the report…' : 'Share service report'}
        icon={FileText}
        variant={variant}
        isBusy={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}
