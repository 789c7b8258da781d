import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';
import { CodeEntry } from './CodeEntry';

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>) {
  const { session } = useServices();
  const { serial } = useOpenCrane();

  async function submitCode(code: string) {
    const role = await session.unlockTechnician(serial, code);
    if (role === 'operator') return 'That is the operator code.';
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CodeEntry
      title="Enter the technician code"
      message="It allows changes to this crane until you disconnect."
      submitCode={submitCode}
    />
  );
}
