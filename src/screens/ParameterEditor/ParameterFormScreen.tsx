import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { ParameterReadState } from '../../components/ParameterReadState';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { SafetyConfirmSheet } from '../../components/SafetyConfirmSheet';
import { SaveSheet } from '../../components/SaveSheet';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { SaveFooter } from './SaveFooter';
import type { ParameterForm } from './useParameterForm';

/** The notices, footer and sheets around the fields of a form. `children` need a read. */
export function ParameterFormScreen({
  form,
  children,
}: PropsWithChildren<{ form: ParameterForm }>) {
  const { navigate } = useNavigation();
  const { crane, query, fields } = form;
  const hasWritableField = fields.some(({ parameter }) => !parameter.isReadOnly);
  const hasEdits = fields.some(({ status }) => status !== 'unchanged');
  const hasFooter = hasEdits || (hasWritableField && crane.role === 'technician');

  return (
    <Screen layout="form" footer={hasFooter && <SaveFooter form={form} />}>
      <ParameterReadState
        isConnected={crane.isConnected}
        isCurrent={form.isCurrent}
        query={query}
      />
      {hasWritableField && crane.isConnected && !crane.canWrite && (
        <ReadOnlyNotice onUnlock={() => navigate('Unlock')} />
      )}
      {query.data && children}
      <SafetyConfirmSheet
        crane={crane}
        changes={form.changesToConfirm}
        isConfirmDisabled={!form.canSave}
        onConfirm={form.confirmSave}
        onCancel={form.cancelSave}
      />
      <SaveSheet craneName={crane.craneName} state={form.saveState} onClose={form.closeSummary} />
      <UnsavedChangesGuard hasChanges={hasEdits} />
    </Screen>
  );
}
