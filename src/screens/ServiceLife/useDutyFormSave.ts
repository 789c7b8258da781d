import { useState } from 'react';

import { useOpenCrane } from '../../redux/hooks';
import { useDutyWrite } from '../../services/queries/duty';
import { hasErrorCode } from '../../utils/appError';
import type { Duty } from '../../utils/serviceLife/duty';
import { isLifeRaised, type DutyChange } from '../../utils/serviceLife/dutyChange';
import { calculateDutyLife } from '../../utils/serviceLife/serviceLifeAssessment';
import type { LoadedServiceLife } from './ServiceLifeLoader';

export type DutyFormSave = ReturnType<typeof useDutyFormSave>;

/** Saves a form's duty data. A change that raises the remaining life waits for a confirmation. */
export function useDutyFormSave({ assessment, dutyRevision }: LoadedServiceLife) {
  const write = useDutyWrite(useOpenCrane().serial);
  const [initialRevision] = useState(dutyRevision);
  const [changeToConfirm, setChangeToConfirm] = useState<DutyChange | null>(null);

  // The user has seen a later revision only once the conflict notice has shown it.
  const revision = hasErrorCode(write.error, 'REVISION_CONFLICT') ? dutyRevision : initialRevision;

  return {
    write,
    changeToConfirm,
    saveDuty(duty: Duty) {
      const changedLife = calculateDutyLife(duty, assessment.usage.loadBins);
      if (isLifeRaised(assessment, changedLife)) setChangeToConfirm({ revision, duty });
      else write.mutate({ revision, duty });
    },
    confirmChange() {
      setChangeToConfirm(null);
      if (changeToConfirm) write.mutate(changeToConfirm);
    },
    cancelChange: () => setChangeToConfirm(null),
  };
}
