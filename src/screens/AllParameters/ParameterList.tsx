import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo } from 'react';

import { CardRow } from '../../components/CardRow';
import { ListRow } from '../../components/ListRow';
import { ParameterCaption } from '../../components/ParameterCaption';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useListContentStyle } from '../../components/useListContentStyle';
import {
  formatParameterValue,
  isChangedFromDefault,
  type Parameter,
} from '../../utils/parameters/parameter';
import { createListItems, type ParameterListItem } from '../../utils/parameters/parameterSearch';

function ParameterRow({ parameter }: { parameter: Parameter }) {
  const { navigate } = useNavigation();
  const isChanged = isChangedFromDefault(parameter);
  const defaultText = `default ${formatParameterValue(parameter, parameter.default)}`;
  return (
    <ListRow
      title={parameter.name}
      subtitle={
        <ParameterCaption parameter={parameter} detail={isChanged ? defaultText : undefined} />
      }
      trailing={
        <Text
          weight="semibold"
          color={isChanged ? 'accent' : 'text'}
          isTabular={!parameter.options}
        >
          {formatParameterValue(parameter, parameter.value)}
        </Text>
      }
      onPress={() => navigate('ParameterDetail', { code: parameter.code })}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<ParameterListItem>) {
  if (item.type === 'group') return <SectionTitle title={item.title} isInList />;
  return (
    <CardRow isFirst={item.isFirst} isLast={item.isLast}>
      <ParameterRow parameter={item.parameter} />
    </CardRow>
  );
}

const getItemKey = (item: ParameterListItem) => item.key;
const getItemType = (item: ParameterListItem) => item.type;

/** Memoised, so that a keystroke renders the search field before the list. */
export const ParameterList = memo(function ParameterList(props: { parameters: Parameter[] }) {
  const items = useMemo(() => createListItems(props.parameters), [props.parameters]);
  const contentStyle = useListContentStyle();
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});
