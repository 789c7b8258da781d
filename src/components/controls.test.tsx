import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { Modal, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './Button';
import { BarChart } from './charts/BarChart';
import { CodePad } from './CodePad';
import { ConfirmSheet } from './ConfirmSheet';
import { ErrorBoundary } from './ErrorBoundary';
import { ListRow } from './ListRow';
import { NativeViewsContext } from './NativeViewsContext';
import { Reading } from './Reading';
import { Screen } from './Screen';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

const nativeViews = { KeyboardAvoidingView: View, FormScrollView: View, ChartSurface: View };

function renderInScreen(element) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NativeViewsContext value={nativeViews}>
        <Screen>{element}</Screen>
      </NativeViewsContext>
    </SafeAreaInsetsContext>,
  );
}

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  renderInScreen(<Button label="Save" isBusy onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a pressable row is a button named by its title', () => {
  renderInScreen(<ListRow title="Usage" subtitle="84 runs" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: /Usage/ })).toBeEnabled();
});

test('a reading without a figure shows a dash', () => {
  renderInScreen(<Reading label="Current" figure={null} unit="A" />);
  expect(screen.getByLabelText('Current: no reading')).toHaveTextContent(/–/);
});

test('a complete code takes no further digit', () => {
  const onChange = jest.fn();
  renderInScreen(<CodePad value="1234" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: '5' }));
  expect(onChange).not.toHaveBeenCalled();
});

test('a secure field can be revealed', () => {
  renderInScreen(<TextField label="Password" isSecure />);
  fireEvent.press(screen.getByRole('button', { name: 'Show Password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a select field reports the chosen option', () => {
  const onChange = jest.fn();
  const options = [{ value: 0, label: 'Off' }];
  renderInScreen(<SelectField label="Mode" options={options} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Mode: Choose' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Off' }));
  expect(onChange).toHaveBeenCalledWith(0);
});

test.each([
  ['cancels an idle confirmation', false, 1],
  ['does not cancel a busy confirmation', true, 0],
])("Android's back button %s", (_, isBusy, expectedCallCount) => {
  const props = { icon: Info, title: 'Reset?', confirmLabel: 'Reset', onCancel: jest.fn() };
  renderInScreen(<ConfirmSheet {...props} isVisible isBusy={isBusy} onConfirm={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(props.onCancel).toHaveBeenCalledTimes(expectedCallCount);
});

test('a bar chart explains bars without data', () => {
  renderInScreen(<BarChart bars={[{ label: '1', value: null }]} unit="min" summary="Run time" />);
  expect(screen.getByText('No data')).toBeOnTheScreen();
});

test('the error boundary shows its children again after a restart', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('render failed');
    return <ListRow title="Recovered" />;
  }
  render(
    <ErrorBoundary onRestart={() => (shouldThrow = false)}>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
