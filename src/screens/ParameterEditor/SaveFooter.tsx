import { FooterSummary } from '../../components/FooterSummary';
import { formatCount } from '../../utils/format/numberFormat';
import type { ParameterForm } from './useParameterForm';

function describeBlockReason({ fields, isLive, isEditable }: ParameterForm): string | undefined {
  const invalidCount = fields.filter(({ status }) => status === 'invalid').length;
  const blockedCount = fields.filter(({ status }) => status === 'blockedByRun').length;
  if (invalidCount > 0) return formatCount(invalidCount, 'is not valid', 'are not valid');
  if (blockedCount > 0) return 'The hoist is running';
  return isLive && isEditable ? undefined : 'Needs a live connection';
}

export function SaveFooter({ form }: { form: ParameterForm }) {
  const editCount = form.fields.filter(({ status }) => status !== 'unchanged').length;
  return (
    <FooterSummary
      title={editCount === 0 ? 'No changes' : formatCount(editCount, 'change')}
      detail={editCount === 0 ? undefined : describeBlockReason(form)}
      detailColor="fault"
      action={{
        label: 'Save',
        disabled: !form.canSave,
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
      }}
    />
  );
}
