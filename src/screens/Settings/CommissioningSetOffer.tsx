import { CommissioningSetNotice } from '../../components/CommissioningSetNotice';
import { useAppDispatch } from '../../redux/hooks';
import { saveCommissioningSet } from '../../redux/saveCommissioningSet';
import { useCommissioningSetSave } from '../../services/queries/commissioningSetSave';
import { useCommissioningSet } from '../../services/queries/parameterSets';

/** For a setup that was interrupted after the module had applied it. */
export function CommissioningSetOffer({ moduleSerial }: { moduleSerial: string }) {
  const dispatch = useAppDispatch();
  const isSetMissing = useCommissioningSet(moduleSerial).data?.value === null;
  const saving = useCommissioningSetSave(moduleSerial, () =>
    dispatch(saveCommissioningSet(moduleSerial)),
  );

  if (!isSetMissing && !saving.isSuccess) return null;
  return (
    <CommissioningSetNotice status={saving.status} error={saving.error} onSave={saving.mutate} />
  );
}
