import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatHours } from '../utils/serviceLife/dutyText';
import type { ServiceLifeAssessment } from '../utils/serviceLife/serviceLifeAssessment';
import {
  describeLifeWarning,
  formatRemainingPercent,
  levelTones,
  roundServiceLife,
} from '../utils/serviceLife/serviceLifeText';
import { Badge } from './Badge';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { ProgressBar } from './ProgressBar';
import { serviceLifeColors } from './serviceLifeColors';
import { SkeletonBlock } from './SkeletonBlock';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/metrics';

interface ServiceLifeCardProps {
  /** Null while loading, and when the data is unavailable. */
  assessment: ServiceLifeAssessment | null;
  isLoading: boolean;
  onPress(): void;
}

export function ServiceLifeCard({ assessment, isLoading, onPress }: ServiceLifeCardProps) {
  if (!assessment) {
    return (
      <Card onPress={onPress}>
        <CardHeader
          title="Service life"
          detail={isLoading ? 'Reading…' : 'Not available'}
          hasChevron
        />
        {isLoading && <SkeletonBlock width="100%" height={spacing.sm} />}
      </Card>
    );
  }

  const percentText = formatRemainingPercent(assessment);
  const hoursText = formatHours(roundServiceLife(assessment).remainingH);
  const warning = describeLifeWarning(assessment);
  return (
    <Card onPress={onPress}>
      <CardHeader title="Service life" detail={`${percentText} · ${hoursText} left`} hasChevron />
      <ProgressBar
        fraction={assessment.remainingPct / 100}
        label="Remaining life"
        color={serviceLifeColors[assessment.level]}
      />
      {warning && (
        <Stack direction="row" gap="sm" isWrapping>
          <Badge label={warning.title} icon={TriangleAlert} tone={levelTones[assessment.level]} />
          <Text variant="caption" color="textMuted">
            {warning.text}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
