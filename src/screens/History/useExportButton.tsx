import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useCallback } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { IconButton } from '../../components/IconButton';
import { useOpenCrane } from '../../redux/hooks';
import { useCsvExport } from '../../services/queries/csvExport';
import { createExportFileName } from '../../utils/exportFileName';
import type { LogFilter } from './useLogFilter';

/**
 * Puts the focused tab's export button into the History header, and returns the export's error.
 * `writeCsv` must keep its identity between renders.
 */
export function useExportButton<Entry>(
  logName: string,
  { matchingEntries, range, selectedType }: LogFilter<Entry>,
  writeCsv: (entries: readonly Entry[]) => string,
): Error | null {
  const navigation = useNavigation();
  const { craneName } = useOpenCrane();
  const { getToday } = useFormatter();
  const { mutate, isPending, error } = useCsvExport();
  const dates = new Set(range ? [range.startDate, range.endDate] : [getToday()]);
  const nameParts = [craneName, logName, selectedType?.value ?? '', ...dates];
  const fileName = createExportFileName(nameParts, 'csv');

  // Unlike `useIsFocused`, this does not render the list again while its screen is being covered.
  useFocusEffect(
    useCallback(() => {
      navigation.getParent()?.setOptions({
        headerRight: () => (
          <IconButton
            icon={Share}
            label={`Export ${logName}`}
            disabled={matchingEntries.length === 0}
            isBusy={isPending}
            onPress={() => mutate(() => ({ fileName, text: writeCsv(matchingEntries) }))}
          />
        ),
      });
    }, [navigation, logName, fileName, matchingEntries, writeCsv, mutate, isPending]),
  );

  return error;
}
