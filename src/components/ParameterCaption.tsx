import { useWindowDimensions } from 'react-native';

import type { Parameter } from '../utils/parameters/parameter';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface ParameterCaptionProps {
  parameter: Pick<Parameter, 'code' | 'isSafetyRelevant'>;
  detail?: string;
}

/** The spans of a row's subtitle: the code, a mark if it is safety-relevant, and a detail. */
export function ParameterCaption({ parameter, detail }: ParameterCaptionProps) {
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  // Without room beside the code, the detail would break between a number and its unit.
  const hasDetailLine = parameter.isSafetyRelevant || isNarrowWindow || fontScale > 1;
  return (
    <>
      {parameter.code}
      {parameter.isSafetyRelevant && (
        <>
          {' · '}
          <Text color="alarm" weight="semibold">
            Safety
          </Text>
        </>
      )}
      {detail ? `${hasDetailLine ? '\n' : ' · '}${detail}` : null}
    </>
  );
}
