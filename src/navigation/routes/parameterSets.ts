import type { SetReference } from '../../utils/parameterSets/parameterSet';

export type ParameterSetRoutes = {
  ParameterSets: undefined;
  ParameterSet: SetReference;
  /** Chooses what to compare the set with. */
  ChooseComparison: SetReference;
  CompareSets: { first: SetReference; second: SetReference };
  CompareWithDrive: SetReference;
  WriteSet: SetReference;
  IncompleteWrite: undefined;
};
