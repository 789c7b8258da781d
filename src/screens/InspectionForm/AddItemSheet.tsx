import { useFormik } from 'formik';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { DraftItem } from '../../utils/inspections/inspectionDraft';
import { validateAddedLabel } from '../../utils/inspections/inspectionRules';

interface AddItemSheetProps {
  items: DraftItem[];
  onAdd(label: string): void;
  onClose(): void;
}

export function AddItemSheet({ items, onAdd, onClose }: AddItemSheetProps) {
  const form = useFormik({
    initialValues: { label: '' },
    validate(values) {
      const label = validateAddedLabel(values.label, items);
      return label ? { label } : {};
    },
    onSubmit: ({ label }) => onAdd(label.trim()),
  });
  const submitForm = () => void form.submitForm();

  return (
    <Sheet
      isVisible
      title="Add a checklist item"
      onClose={onClose}
      footer={<Button label="Add to checklist" onPress={submitForm} />}
    >
      <TextField
        label="What to check"
        autoFocus
        returnKeyType="done"
        value={form.values.label}
        error={form.submitCount > 0 ? form.errors.label : undefined}
        onChangeText={form.handleChange('label')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
