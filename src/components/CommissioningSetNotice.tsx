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
  const offer =
    'This crane has no “As commissioned” parameter set to compare later changes with. Save one if the drive is still as it was set up.';
  return (
    <Notice
      tone={error ? 'fault' : 'accent'}
      icon={error ? undefined : Save}
      text={error ? describeError(error) : offer}
      action={{ label: 'Save set', onPress: onSave }}
    />
  );
}
