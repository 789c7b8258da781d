import { useFormik } from 'formik';
import type { PropsWithChildren } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { maxSetNameLength } from '../../utils/parameterSets/parameterSetName';
import { describeSetError } from './setText';

interface NameSheetProps extends PropsWithChildren {
  title: string;
  initialName: string;
  submitLabel: string;
  validateName(name: string): string | undefined;
  /** The sheet closes when it resolves. After a rejection it shows the error and keeps the name. */
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the name of a set. It is visible for as long as it is rendered. */
export function NameSheet(props: NameSheetProps) {
  const { title, initialName, submitLabel, validateName, onSubmit, onClose, children } = props;
  const form = useFormik({
    initialValues: { name: initialName },
    validate({ name }) {
      const error = validateName(name);
      return error ? { name: error } : {};
    },
    async onSubmit({ name }, { setStatus }) {
      setStatus(undefined);
      await onSubmit(name.trim()).then(onClose, (error) => setStatus(describeSetError(error)));
    },
  });

  function submitOnce() {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => form.isSubmitting || onClose()}
      footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={submitOnce} />}
    >
      <TextField
        label="Name"
        hint={`Up to ${maxSetNameLength} characters`}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={submitOnce}
        returnKeyType="done"
        selectTextOnFocus
      />
      {form.status ? <Notice tone="fault" text={form.status as string} /> : null}
      {children}
    </Sheet>
  );
}
