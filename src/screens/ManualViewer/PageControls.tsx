import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { GoToPageSheet } from './GoToPageSheet';

interface PageControlsProps {
  page: number;
  /** Null until the document has loaded. */
  pageCount: number | null;
  onChange(page: number): void;
}

export function PageControls({ page, pageCount, onChange }: PageControlsProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Stack direction="row">
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={pageCount === null || page <= 1}
        onPress={() => onChange(page - 1)}
      />
      <Stack isFlexible>
        <Button
          variant="secondary"
          label={pageCount === null ? 'Opening…' : `Page ${page} of ${pageCount}`}
          isBusy={pageCount === null}
          onPress={() => setIsSheetVisible(true)}
        />
      </Stack>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={pageCount === null || page >= pageCount}
        onPress={() => onChange(page + 1)}
      />
      {isSheetVisible && pageCount !== null && (
        <GoToPageSheet
          pageCount={pageCount}
          onSelect={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Stack>
  );
}
