import { useFormik } from 'formik';
import Wifi from 'lucide-react-native/icons/wifi';

import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { WifiCredentials } from '../../services/deviceAdapters';
import { validateSsid, validateWifiPassword } from '../../utils/crane/wifiRules';

interface NetworkFormProps {
  title: string;
  message: string;
  initialSsid: string;
  hasSsidField: boolean;
  isJoining: boolean;
  failureText: { title: string; message: string } | null;
  onSubmit(credentials: WifiCredentials): void;
  /** Given for a saved crane. */
  onOpenOffline?(): void;
}

export function NetworkForm(props: NetworkFormProps) {
  const { title, message, initialSsid, hasSsidField, isJoining, failureText, onSubmit } = props;
  const form = useFormik({
    initialValues: { ssid: initialSsid, password: '' },
    validate(values) {
      const ssid = hasSsidField ? validateSsid(values.ssid) : undefined;
      const password = validateWifiPassword(values.password);
      return { ...(ssid && { ssid }), ...(password && { password }) };
    },
    onSubmit: async (values) => onSubmit(values),
  });
  const submitForm = () => void form.submitForm();
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <Screen
      layout="form"
      footer={
        <Button label={isJoining ? 'Joining…' : 'Join'} isBusy={isJoining} onPress={submitForm} />
      }
    >
      <Hero icon={Wifi} size="regular" title={title} message={message} />
      {hasSsidField && (
        <TextField
          label="Network name"
          autoCapitalize="none"
          autoCorrect={false}
          disabled={isJoining}
          value={form.values.ssid}
          error={errors.ssid}
          onChangeText={form.handleChange('ssid')}
        />
      )}
      <TextField
        label="Wi-Fi password"
        isSecure
        autoFocus={!hasSsidField}
        returnKeyType="join"
        disabled={isJoining}
        value={form.values.password}
        error={errors.password}
        onChangeText={form.handleChange('password')}
        onSubmitEditing={submitForm}
      />
      {failureText && !isJoining && (
        <Notice tone="fault" title={failureText.title} text={failureText.message} />
      )}
      {props.onOpenOffline && (
        <Button label="Open without connecting" variant="secondary" onPress={props.onOpenOffline} />
      )}
    </Screen>
  );
}
