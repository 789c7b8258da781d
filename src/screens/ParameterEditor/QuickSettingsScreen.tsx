import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { Section } from '../../components/Section';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { groupByTitle } from '../../utils/parameters/parameterSearch';
import { ParameterField } from './ParameterField';
import { ParameterFormScreen } from './ParameterFormScreen';
import { useParameterForm } from './useParameterForm';

export function QuickSettingsScreen({ navigation }: ScreenProps<'QuickSettings'>) {
  const form = useParameterForm(({ quickSettingGroup }) => quickSettingGroup !== null);
  const groups = groupByTitle(form.fields, ({ parameter }) => parameter.quickSettingGroup);

  return (
    <ParameterFormScreen form={form}>
      {groups.length === 0 && (
        <StateView
          icon={SlidersHorizontal}
          tone="neutral"
          title="No quick settings"
          message="This drive does not name any. Every parameter is in the full list."
          action={{ label: 'All parameters', onPress: () => navigation.replace('AllParameters') }}
        />
      )}
      {groups.map(({ title, members }) => (
        <Section key={title} title={title}>
          {members.map((field) => (
            <ParameterField
              key={field.parameter.code}
              field={field}
              isEditable={form.isEditable}
              onChangeText={form.setText}
            />
          ))}
        </Section>
      ))}
    </ParameterFormScreen>
  );
}
