import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/metrics';
import { formatCount, formatNumber } from '../../utils/format/numberFormat';
import { PeriodChip } from './PeriodChip';
import type { LogFilter } from './useLogFilter';

const allTypesOption = { value: '', label: 'All types' };

export function FilterBar<Entry>({ filter, noun }: { filter: LogFilter<Entry>; noun: string }) {
  const { entries = [], matchingEntries, range, selectedType } = filter;
  const [isTypeSheetVisible, setIsTypeSheetVisible] = useState(false);
  const { value, label } = selectedType ?? allTypesOption;

  return (
    <ChipRow>
      <PeriodChip period={filter.period} onPeriodChange={filter.onPeriodChange} />
      <Chip
        icon={ListFilter}
        label={label}
        accessibilityLabel={`Type: ${label}`}
        tone={selectedType ? 'accent' : 'neutral'}
        onPress={() => setIsTypeSheetVisible(true)}
      />
      <Text variant="caption" color="textMuted" align="right" isTabular style={styles.count}>
        {range || selectedType
          ? `${formatNumber(matchingEntries.length)} of ${formatNumber(entries.length)}`
          : formatCount(entries.length, noun)}
      </Text>
      <OptionSheet<string>
        isVisible={isTypeSheetVisible}
        title="Type"
        options={[allTypesOption, ...filter.types]}
        value={value}
        onSelect={filter.onTypeChange}
        onClose={() => setIsTypeSheetVisible(false)}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, paddingVertical: spacing.sm },
});
