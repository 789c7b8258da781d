import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOpenCrane } from '../../redux/hooks';
import { useDriveStatus } from '../../services/queries/liveSignals';
import { useParameters } from '../../services/queries/parameters';
import { useParameterSave } from '../../services/queries/parameterSave';
import { useServices } from '../../services/ServicesContext';
import type { Parameter } from '../../utils/parameters/parameter';
import type { ParameterChange } from '../../utils/parameters/parameterChange';
import {
  getFieldState,
  keepUnsavedDrafts,
  listFieldChanges,
  type Drafts,
} from '../../utils/parameters/parameterInput';

interface SaveRequest {
  before: readonly Parameter[];
  changes: ParameterChange[];
}

export type ParameterForm = ReturnType<typeof useParameterForm>;

/** Edits the open crane's parameters for which `isIncluded` is true. */
export function useParameterForm(isIncluded: (parameter: Parameter) => boolean) {
  const services = useServices();
  const crane = useOpenCrane();
  const driveStatus = useDriveStatus();
  const { query, reading, isCurrent } = useParameters(crane.serial);
  const { saveState, saveChanges, closeSummary } = useParameterSave(crane.serial);
  const [confirmation, setConfirmation] = useState<SaveRequest | null>(null);
  const formik = useFormik<Drafts>({ initialValues: {}, onSubmit: submitChanges });

  // Errors are derived, not stored, because they also follow the drive's state and its values.
  const parameters = reading?.parameters ?? [];
  const isRunning = driveStatus?.isRunning === true;
  const fields = parameters
    .filter(isIncluded)
    .map((parameter) => getFieldState(parameter, formik.values[parameter.code], isRunning));
  const isEditable = crane.canWrite && isCurrent;
  const isLive = driveStatus !== null;
  const hasErrors = fields.some((field) => 'error' in field);
  const canSave = isEditable && isLive && !hasErrors && listFieldChanges(fields).length > 0;

  async function saveRequest({ before, changes }: SaveRequest) {
    setConfirmation(null);
    const results = await saveChanges(before, changes);
    await formik.setValues((drafts) => keepUnsavedDrafts(drafts, results));
  }

  async function submitChanges() {
    Keyboard.dismiss();
    const request = { before: parameters, changes: listFieldChanges(fields) };
    const needsConfirmation = request.changes.some(({ parameter }) => parameter.isSafetyRelevant);
    if (needsConfirmation) setConfirmation(request);
    else await saveRequest(request);
  }

  // A confirmation ends with the connection over which its old values were read.
  const openConfirmation =
    confirmation && services.parameters.isCurrent(confirmation.before) ? confirmation : null;

  return {
    crane,
    query,
    isCurrent,
    isLive,
    isEditable,
    fields,
    canSave,
    isSubmitting: formik.isSubmitting,
    changesToConfirm: openConfirmation?.changes ?? null,
    saveState,
    setText({ code, value }: Parameter, text: string) {
      void formik.setValues((drafts) => ({ ...drafts, [code]: { text, seenValue: value } }));
    },
    submitForm: () => void formik.submitForm(),
    confirmSave: () => void (openConfirmation && saveRequest(openConfirmation)),
    cancelSave: () => setConfirmation(null),
    closeSummary,
  };
}
