import { useFormik } from 'formik';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { isPageNumber } from '../../utils/manuals';

interface GoToPageSheetProps {
  pageCount: number;
  onSelect(page: number): void;
  onClose(): void;
}

export function GoToPageSheet({ pageCount, onSelect, onClose }: GoToPageSheetProps) {
  const form = useFormik({
    initialValues: { page: '' },
    validate: ({ page }) =>
      isPageNumber(page, pageCount) ? {} : { page: `Enter a page from 1 to ${pageCount}` },
    onSubmit({ page }) {
      onClose();
      onSelect(Number(page));
    },
  });
  const submitForm = () => void form.submitForm();

  return (
    <Sheet
      isVisible
      title="Go to page"
      onClose={onClose}
      footer={<Button label="Go" onPress={submitForm} />}
    >
      <TextField
        label="Page number"
        hint={`1 to ${pageCount}`}
        autoFocus
        keyboardType="number-pad"
        returnKeyType="go"
        value={form.values.page}
        error={form.submitCount > 0 ? form.errors.page : undefined}
        onChangeText={form.handleChange('page')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
