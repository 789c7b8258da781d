import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLiveSelector } from '../../services/queries/liveSignals';
import { isBitSet } from '../../utils/drive/driveStatus';
import type { SignalProps } from './SignalRow';

const bitIcons = { on: CircleDot, off: Circle, 'no reading': Minus };

function getBitState(bits: number | undefined, bitIndex: number) {
  if (bits === undefined) return 'no reading';
  return isBitSet(bits, bitIndex) ? 'on' : 'off';
}

export function BitsCard({ signal, heldSnapshot }: SignalProps) {
  const bits = useLiveSelector(({ values }) => values[signal.id], heldSnapshot);
  return (
    <Card>
      <Text variant="caption" color="textMuted">
        {signal.name}
      </Text>
      <Stack direction="row" gap="sm" isWrapping>
        {signal.bitLabels?.map((label, bitIndex) => {
          const state = getBitState(bits, bitIndex);
          return (
            <View key={label} accessible role="group" aria-label={`${label}: ${state}`}>
              <Badge
                label={label}
                icon={bitIcons[state]}
                tone={state === 'on' && !heldSnapshot ? 'accent' : 'neutral'}
                variant={state === 'on' ? 'tinted' : 'muted'}
              />
            </View>
          );
        })}
      </Stack>
    </Card>
  );
}
