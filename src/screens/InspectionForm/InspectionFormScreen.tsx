import { useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Columns } from '../../components/Columns';
import { DateField } from '../../components/DateField';
import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { describeError } from '../../utils/errorText';
import { formatNumber } from '../../utils/format/numberFormat';
import { inspectionTypeLabels, inspectionTypes } from '../../utils/inspections/inspection';
import { suggestNextDue } from '../../utils/inspections/inspectionChecklists';
import { changeDate, changeType } from '../../utils/inspections/inspectionDraft';
import { countCharacters, maxNotesLength } from '../../utils/inspections/inspectionRules';
import { Checklist } from './Checklist';
import { DraftGuard } from './DraftGuard';
import { FormFooter } from './FormFooter';
import { useInspectionForm } from './useInspectionForm';
import { useOpenedDraft } from './useOpenedDraft';

const typeOptions = inspectionTypes.map((value) => ({ value, label: inspectionTypeLabels[value] }));

export function InspectionFormScreen({ navigation, route }: ScreenProps<'InspectionForm'>) {
  const today = useFormatter().getToday();
  const { draft, isResumed, checklists } = useOpenedDraft(route.params?.inspectionId);
  const { form, hasDraft, isSaved, saveError, isDraftUnstored, setItems } = useInspectionForm(
    draft,
    isResumed,
  );
  const { values, errors, touched } = form;
  const inspectorRef = useRef<TextInput>(null);
  const isSuggestedDue = values.nextDue === suggestNextDue(values.type, values.date);

  useLayoutEffect(() => {
    if (draft.baseEditId !== null) navigation.setOptions({ title: 'Edit inspection' });
  }, [draft.baseEditId, navigation]);

  async function saveForm() {
    // The initials are above the checklist, which has scrolled them out of view by now.
    if ((await form.validateForm()).inspector) inspectorRef.current?.focus();
    await form.submitForm();
  }

  return (
    <Screen
      layout="form"
      footer={
        <>
          {saveError && <Notice tone="fault" text={describeError(saveError)} />}
          {isDraftUnstored && !saveError && (
            <Notice tone="alarm" text="The phone cannot store this draft. Free some storage." />
          )}
          <FormFooter
            items={values.items}
            errors={form.submitCount > 0 ? errors : {}}
            isSaving={form.isSubmitting}
            onSave={() => void saveForm()}
          />
        </>
      }
    >
      <SegmentedControl
        label="Inspection type"
        options={typeOptions}
        value={values.type}
        onChange={(type) => void form.setValues(changeType(values, type, checklists))}
      />
      <Columns>
        <DateField
          label="Date"
          value={values.date}
          maximumDate={today}
          error={errors.date}
          onChange={(date) => void form.setValues(changeDate(values, date))}
        />
        <TextField
          ref={inspectorRef}
          label="Inspector initials"
          autoCapitalize="characters"
          autoCorrect={false}
          value={values.inspector}
          error={touched.inspector ? errors.inspector : undefined}
          onChangeText={form.handleChange('inspector')}
          onBlur={() => void form.setFieldTouched('inspector')}
        />
      </Columns>
      <Checklist type={values.type} items={values.items} onChange={setItems} />
      <TextField
        label="Notes"
        multiline
        placeholder="Findings, measurements and work done"
        value={values.notes}
        hint={`${formatNumber(countCharacters(values.notes))} of ${formatNumber(maxNotesLength)} characters`}
        error={errors.notes}
        onChangeText={form.handleChange('notes')}
      />
      <DateField
        label="Next due"
        placeholder="Not set"
        value={values.nextDue}
        minimumDate={values.date}
        hint={isSuggestedDue ? `Suggested for a ${values.type} inspection.` : undefined}
        error={errors.nextDue}
        onChange={(nextDue) => void form.setFieldValue('nextDue', nextDue)}
        onClear={() => void form.setFieldValue('nextDue', null)}
      />
      <DraftGuard draft={{ ...draft, values }} hasDraft={hasDraft} isSaved={isSaved} />
    </Screen>
  );
}
