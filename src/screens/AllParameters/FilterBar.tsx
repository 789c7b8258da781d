import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { formatCount } from '../../utils/format/numberFormat';
import type { Parameter } from '../../utils/parameters/parameter';
import { groupByTitle, type ParameterFilter } from '../../utils/parameters/parameterSearch';

interface FilterBarProps {
  parameters: readonly Parameter[];
  filter: ParameterFilter;
  onChange(filter: ParameterFilter): void;
}

const allGroupsOption = { value: '', label: 'All groups' };

export function FilterBar({ parameters, filter, onChange }: FilterBarProps) {
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const groupOptions = useMemo(
    () =>
      groupByTitle(parameters, ({ group }) => group || null).map(({ title, members }) => ({
        value: title,
        label: title,
        description: formatCount(members.length, 'parameter'),
      })),
    [parameters],
  );
  const groupLabel = filter.group ?? allGroupsOption.label;

  function openGroups() {
    Keyboard.dismiss();
    setIsChoosingGroup(true);
  }

  return (
    <>
      <SearchField
        label="Search by code or name"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipRow>
        <Chip
          icon={ListFilter}
          label={groupLabel}
          accessibilityLabel={`Group: ${groupLabel}`}
          tone={filter.group === null ? 'neutral' : 'accent'}
          onPress={openGroups}
        />
        <Chip
          icon={filter.isChangedOnly ? Check : undefined}
          label="Changed from default"
          isSelected={filter.isChangedOnly}
          onPress={() => onChange({ ...filter, isChangedOnly: !filter.isChangedOnly })}
        />
      </ChipRow>
      <OptionSheet
        isVisible={isChoosingGroup}
        title="Group"
        options={[allGroupsOption, ...groupOptions]}
        value={filter.group ?? allGroupsOption.value}
        onSelect={(group) => onChange({ ...filter, group: group || null })}
        onClose={() => setIsChoosingGroup(false)}
      />
    </>
  );
}
