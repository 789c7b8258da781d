import { useIsFocused, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { IconButton } from '../../components/IconButton';
import { useOpenCrane } from '../../redux/hooks';
import { useLogExport } from '../../services/queries/logExport';
import { createExportFileName } from '../../utils/exportFileName';
import type { LogFilter } from './useLogFilter';

/** Puts the focused tab's export button into the History header. Returns the export's error. */
export function useExportButton<Entry>(
  logName: string,
  { matchingEntries, range, selectedType }: LogFilter<Entry>,
  writeCsv: (entries: readonly Entry[]) => string,
): Error | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { craneName } = useOpenCrane();
  const { getToday } = useFormatter();
  const { mutate, isPending, error } = useLogExport();
  const isEmpty = matchingEntries.length === 0;

  const exportEntries = useEffectEvent(() => {
    const dates = range ? [range.startDate, range.endDate] : [getToday()];
    const nameParts = [craneName, logName, selectedType?.value ?? '', ...new Set(dates)];
    mutate(() => ({
      fileName: createExportFileName(nameParts, 'csv'),
      text: writeCsv(matchingEntries),
    }));
  });

  useEffect(() => {
    if (!isFocused) return;
    navigation.getParent()?.setOptions({
      headerRight: () => (
        <IconButton
          icon={Share}
          label={`Export ${logName}`}
          disabled={isEmpty}
          isBusy={isPending}
          onPress={() => exportEntries()}
        />
      ),
    });
  }, [navigation, isFocused, logName, isEmpty, isPending]);

  return error;
}
