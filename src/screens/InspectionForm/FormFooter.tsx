import type { FormikErrors } from 'formik';

import { FooterSummary } from '../../components/FooterSummary';
import {
  countUncheckedItems,
  type DraftItem,
  type InspectionValues,
} from '../../utils/inspections/inspectionDraft';
import { describeFailedItems } from '../../utils/inspections/inspectionText';

const fieldNames = [
  ['date', 'date'],
  ['inspector', 'inspector initials'],
  ['items', 'checklist'],
  ['notes', 'notes'],
  ['nextDue', 'next due date'],
] as const;

interface FormFooterProps {
  items: DraftItem[];
  errors: FormikErrors<InspectionValues>;
  isSaving: boolean;
  onSave(): void;
}

/** Names the first invalid field, which may be scrolled out of view. */
export function FormFooter({ items, errors, isSaving, onSave }: FormFooterProps) {
  const uncheckedCount = countUncheckedItems(items);
  const invalidFieldName = fieldNames.find(([field]) => errors[field])?.[1];
  const progress = uncheckedCount > 0 ? `${uncheckedCount} still to check` : 'Checklist complete';

  return (
    <FooterSummary
      title={uncheckedCount === items.length ? 'Not started' : describeFailedItems(items)}
      detail={invalidFieldName ? `Check the ${invalidFieldName}` : progress}
      detailColor={invalidFieldName ? 'fault' : 'textMuted'}
      action={{ label: 'Save', disabled: uncheckedCount > 0, isBusy: isSaving, onPress: onSave }}
    />
  );
}
