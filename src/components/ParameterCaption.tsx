import type { Parameter } from '../utils/parameter';
import { Text } from './Text';

interface ParameterCaptionProps {
  parameter: Pick<Parameter, 'code' | 'isSafetyRelevant'>;
  detail?: string;
}

/** "B05-02 · 0.0 to 25.5 s · Safety", as the spans of a row's subtitle. */
export function ParameterCaption({ parameter, detail }: ParameterCaptionProps) {
  return (
    <>
      {detail ? `${parameter.code} · ${detail}` : parameter.code}
      {parameter.isSafetyRelevant && (
        <>
          {' · '}
          <Text color="alarm" weight="semibold">
            Safety
          </Text>
        </>
      )}
    </>
  );
}
