import { createDraft } from '../../src/redux/inspections/drafts';
import {
  deleteInspection,
  resolveConflict,
  saveInspection,
} from '../../src/redux/inspections/localChanges';
import { selectInspections } from '../../src/redux/inspections/selectors';
import { syncInspections, type SyncTrigger } from '../../src/redux/inspections/syncInspections';
import type { AppThunk } from '../../src/redux/store';
import type { ConflictChoice, Inspection } from '../../src/utils/inspections/inspection';
import type { InspectionDraft } from '../../src/utils/inspections/inspectionDraft';
import type { TestPhone, TestSite } from './testSite';

/** One phone's inspection thunks, for the site's first crane. Only `sync` uses the network. */
export function createInspectionClient(
  { crane, runToCompletion }: Pick<TestSite, 'crane' | 'runToCompletion'>,
  phone: TestPhone,
) {
  const dispatch = <Result>(thunk: AppThunk<Promise<Result>>) =>
    runToCompletion(() => phone.app.store.dispatch(thunk));
  const list = () => selectInspections(phone.app.store.getState(), crane.serial);

  /** A complete draft: a new inspection, or an edit of `inspection`. */
  function createCompleteDraft(notes: string, inspection?: Inspection): InspectionDraft {
    const draft = phone.app.store.dispatch(createDraft(crane.serial, inspection));
    const items = draft.values.items.map(({ label }) => ({ label, result: 'pass' as const }));
    return { ...draft, values: { ...draft.values, inspector: 'AB', items, notes } };
  }

  function getNewest(): Inspection {
    const [inspection] = list();
    if (!inspection) throw new Error(`The phone has no inspection of module ${crane.serial}`);
    return inspection;
  }

  return {
    phone,
    dispatch,
    list,
    getNewest,
    createCompleteDraft,
    /** Each inspection as "<notes>: <syncState>". */
    listStates: () => list().map(({ notes, syncState }) => `${notes}: ${syncState}`),
    sync: (trigger?: SyncTrigger) => dispatch(syncInspections(crane.serial, trigger)),
    add: (notes: string) => dispatch(saveInspection(createCompleteDraft(notes))),
    editNewest: (notes: string) =>
      dispatch(saveInspection(createCompleteDraft(notes, getNewest()))),
    deleteNewest: () => dispatch(deleteInspection(getNewest())),
    resolveNewest: (choice: ConflictChoice) => dispatch(resolveConflict(getNewest(), choice)),
  };
}
