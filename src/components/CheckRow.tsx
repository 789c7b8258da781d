import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'disabled'> {
  isChecked: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
}

const icons = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

export function CheckRow({ isChecked, role = 'checkbox', ...rowProps }: CheckRowProps) {
  const icon = icons[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      leading={<Icon icon={icon} size={24} color={isChecked ? 'accent' : 'textMuted'} />}
      hasChevron={false}
    />
  );
}
