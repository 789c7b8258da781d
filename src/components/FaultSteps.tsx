import type { FaultDefinition } from '../utils/drive/faults';
import { Chip } from './Chip';
import { StepList } from './StepList';

interface FaultStepsProps {
  steps: FaultDefinition['steps'];
  onParameterPress(code: string): void;
}

/** The corrective steps, each with links to the parameters that it mentions. */
export function FaultSteps({ steps, onParameterPress }: FaultStepsProps) {
  const stepViews = steps.map(({ text, parameterCodes }) => ({
    text,
    trailing:
      parameterCodes.length > 0 &&
      parameterCodes.map((code) => (
        <Chip key={code} label={code} onPress={() => onParameterPress(code)} />
      )),
  }));
  return <StepList title="What to do" steps={stepViews} />;
}
