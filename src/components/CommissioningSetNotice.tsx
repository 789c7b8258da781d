import Save from 'lucide-react-native/icons/save';

import { describeError } from '../utils/errorText';
import { Notice } from './Notice';

interface CommissioningSetNoticeProps {
  status: 'idle' | 'pending' | 'error' | 'success';
  error: unknown;
  onSave(): void;
}

/** Offers to save the "As commissioned" set of a module that has none. */
export function CommissioningSetNotice({ status, error, onSave }: CommissioningSetNoticeProps) {
  if (status === 'success') return <Notice tone="run" text="The “As commissioned” set is saved." />;
  if (status === 'pending') return <Notice icon={Save} text="Saving the “As commissioned” set…" />;
  const offer = 'Save one if the drive’s parameters are unchanged since its setup.';
  return (
    <Notice
      tone={error ? 'fault' : 'accent'}
      icon={error ? undefined : Save}
      title="No “As commissioned” set"
      text={error ? describeError(error) : offer}
      action={{ label: 'Save set', onPress: onSave }}
    />
  );
}
