import type { Parameter } from '../utils/parameters/parameter';
import { Text } from './Text';

interface ParameterCaptionProps {
  parameter: Pick<Parameter, 'code' | 'isSafetyRelevant'>;
  detail?: string;
}

/** The spans of a row's subtitle: the code, a mark if it is safety-relevant, and a detail. */
export function ParameterCaption({ parameter, detail }: ParameterCaptionProps) {
  if (!parameter.isSafetyRelevant) return detail ? `${parameter.code} · ${detail}` : parameter.code;
  return (
    <>
      {`${parameter.code} · `}
      <Text color="alarm" weight="semibold">
        Safety
      </Text>
      {detail ? `\n${detail}` : null}
    </>
  );
}
