import { Screen } from '../../components/Screen';

export function ParametersScreen() {
  return <Screen />;
}
