import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileSliders from 'lucide-react-native/icons/file-sliders';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { preventLineBreaks } from '../../utils/format/lineBreaks';
import type { SetSummary } from '../../utils/parameterSets/parameterSet';
import { kindLabels } from './setText';

export const kindIcons = { user: FileSliders, backup: Archive, commissioning: BadgeCheck };

export function SetRow({ set, onPress }: { set: SetSummary; onPress(): void }) {
  const { formatDateTime } = useFormatter();
  const createdText = preventLineBreaks(formatDateTime(set.createdAt));
  const details = [kindLabels[set.kind], set.driveModel, createdText];
  return (
    <ListRow
      icon={kindIcons[set.kind]}
      tone={set.kind === 'user' ? 'accent' : 'neutral'}
      title={set.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
