import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import type { ScreenProps } from '../../navigation/routes';
import { errorTexts } from '../../utils/errorText';
import {
  formatParameterValue,
  formatRange,
  formatStep,
  isChangedFromDefault,
  type Parameter,
} from '../../utils/parameters/parameter';
import { formatParameterInput, type FieldState } from '../../utils/parameters/parameterInput';
import { ParameterField } from './ParameterField';
import { ParameterFormScreen } from './ParameterFormScreen';
import { useParameterForm, type ParameterForm } from './useParameterForm';

function DescriptionCard({ parameter }: { parameter: Parameter }) {
  return (
    <Card>
      <Stack direction="row" gap="sm" isWrapping>
        <Badge label={parameter.group} />
        {parameter.isSafetyRelevant && <Badge label="Safety" tone="alarm" icon={ShieldAlert} />}
        {parameter.isReadOnly && <Badge label="Read-only" icon={Lock} />}
      </Stack>
      <Text role="heading" variant="title">
        {parameter.name}
      </Text>
      <Text color="textMuted">{parameter.description}</Text>
    </Card>
  );
}

function DefinitionSection({ parameter }: { parameter: Parameter }) {
  const { options, isReadOnly, writableWhileRunning } = parameter;
  return (
    <Section title="Details">
      <ValueRow label="Default" value={formatParameterValue(parameter, parameter.default)} />
      {!options && <ValueRow label="Range" value={formatRange(parameter)} />}
      {!options && <ValueRow label="Step" value={formatStep(parameter)} />}
      {!isReadOnly && (
        <ValueRow
          label="Can be changed"
          value={writableWhileRunning ? 'At any time' : 'While stopped'}
        />
      )}
    </Section>
  );
}

function ParameterView({ form, field }: { form: ParameterForm; field: FieldState }) {
  const { parameter } = field;
  const defaultText = formatParameterInput(parameter, parameter.default);
  const canUseDefault =
    form.isEditable &&
    !parameter.isReadOnly &&
    isChangedFromDefault(parameter) &&
    field.text !== defaultText;

  return (
    <>
      <DescriptionCard parameter={parameter} />
      <Section footnote={parameter.isReadOnly ? errorTexts.READ_ONLY : undefined}>
        <ParameterField
          field={field}
          title="Value"
          isEditable={form.isEditable}
          onChangeText={form.setText}
        />
      </Section>
      <DefinitionSection parameter={parameter} />
      {canUseDefault && (
        <Button
          label="Use the default"
          icon={Undo2}
          variant="secondary"
          onPress={() => form.setText(parameter, defaultText)}
        />
      )}
    </>
  );
}

export function ParameterDetailScreen({ route }: ScreenProps<'ParameterDetail'>) {
  const { code } = route.params;
  const form = useParameterForm((parameter) => parameter.code === code);
  const [field] = form.fields;

  return (
    <ParameterFormScreen form={form}>
      {field ? (
        <ParameterView form={form} field={field} />
      ) : (
        <StateView
          icon={SearchX}
          tone="neutral"
          title="Not on this drive"
          message={`This drive has no parameter ${code}. Look it up in the drive’s manual.`}
        />
      )}
    </ParameterFormScreen>
  );
}
