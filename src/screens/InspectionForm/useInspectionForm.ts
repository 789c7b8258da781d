import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useCallback, useEffect, useState } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { useAppDispatch } from '../../redux/hooks';
import { discardDraft, saveDraft } from '../../redux/inspections/drafts';
import { saveInspection } from '../../redux/inspections/localChanges';
import type {
  DraftItem,
  InspectionDraft,
  InspectionValues,
} from '../../utils/inspections/inspectionDraft';
import { validateInspection } from '../../utils/inspections/inspectionRules';

/** The form's state, which is stored as a draft on every change. */
export function useInspectionForm(draft: InspectionDraft, isResumed: boolean) {
  const dispatch = useAppDispatch();
  const { getToday } = useFormatter();
  const [isDraftUnstored, setIsDraftUnstored] = useState(false);

  const save = useMutation({
    mutationFn: (values: InspectionValues) => dispatch(saveInspection({ ...draft, values })),
  });
  const form = useFormik({
    initialValues: draft.values,
    validate: (values) => validateInspection(values, getToday()),
    // The mutation holds the error.
    onSubmit: (values) => save.mutateAsync(values).catch(() => undefined),
  });
  const { values, setFieldValue } = form;
  const hasDraft = isResumed || form.dirty;

  useEffect(() => {
    const write = hasDraft
      ? saveDraft({ ...draft, values })
      : discardDraft(draft.moduleSerial, draft.inspectionId);
    dispatch(write).then(
      () => setIsDraftUnstored(false),
      () => setIsDraftUnstored(true),
    );
  }, [dispatch, draft, hasDraft, values]);

  const setItems = useCallback(
    (items: DraftItem[]) => void setFieldValue('items', items),
    [setFieldValue],
  );

  const { isSuccess: isSaved, error: saveError } = save;
  return { form, hasDraft, isSaved, saveError, isDraftUnstored, setItems };
}
