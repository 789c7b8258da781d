import { useState } from 'react';

import { useAppDispatch, useAppSelector, useOpenCrane } from '../../redux/hooks';
import { openDraft } from '../../redux/inspections/drafts';
import { selectInspections } from '../../redux/inspections/selectors';
import { createCraneChecklists } from '../../utils/inspections/inspectionChecklists';
import { createBlankValues } from '../../utils/inspections/inspectionDraft';

/** The draft and the crane's checklists, as they were when the form opened. */
export function useOpenedDraft(inspectionId: string | undefined) {
  const dispatch = useAppDispatch();
  const { serial } = useOpenCrane();
  const inspections = useAppSelector((state) => selectInspections(state, serial));

  const [openedDraft] = useState(() => {
    const checklists = createCraneChecklists(inspections);
    const { draft, isResumed } = dispatch(openDraft(serial, inspectionId));
    const isBlank = !isResumed && draft.baseEditId === null;
    const { type, date } = draft.values;
    const values = isBlank ? createBlankValues(type, date, checklists) : draft.values;
    return { draft: { ...draft, values }, isResumed, checklists };
  });
  return openedDraft;
}
