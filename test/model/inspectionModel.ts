import { createDraft } from '../../src/redux/inspections/drafts';
import {
  deleteInspection,
  resolveConflict,
  saveInspection,
} from '../../src/redux/inspections/localChanges';
import { selectInspections } from '../../src/redux/inspections/selectors';
import { syncInspections } from '../../src/redux/inspections/syncInspections';
import type { Inspection } from '../../src/utils/inspections/inspection';
import { selectItem, type Job, type ModelPhone, type ModelState } from './modelState';

export const listInspections = (phone: ModelPhone, serial: string) =>
  selectInspections(phone.app.store.getState(), serial);

const listNotes = (versions: readonly { notes: string }[]) =>
  versions.map(({ notes }) => notes).sort();

/** The inspection actions, and invariant 3 for them. Each version is identified by its notes. */
export function createInspectionModel(model: ModelState) {
  const { site, countEvent, reportViolation } = model;
  const savedNotes = new Set<string>();
  const deletedNotes = new Set<string>();
  /** One entry for each edit, deletion or choice that may have replaced the version. */
  const replacements = new Set<{ notes: string | undefined }>();

  const sync = ({ app, crane }: Job) => app.store.dispatch(syncInspections(crane.serial));

  function selectInspection(job: Job, choice: number, hasConflict: boolean) {
    const inspections = listInspections(job.phone, job.crane.serial);
    const candidates = inspections.filter(({ conflict }) => (conflict !== null) === hasConflict);
    return selectItem(candidates, choice);
  }

  async function replaceVersion(notes: string | undefined, replace: () => Promise<unknown>) {
    const replacement = { notes };
    replacements.add(replacement);
    try {
      await replace();
    } catch (error) {
      replacements.delete(replacement);
      throw error;
    }
  }

  async function saveVersion(job: Job, previous: Inspection | undefined) {
    const { dispatch } = job.app.store;
    const notes = `Version ${job.stepIndex}`;
    const draft = dispatch(createDraft(job.crane.serial, previous));
    const items = draft.values.items.map(({ label }) => ({ label, result: 'pass' as const }));
    const values = { ...draft.values, inspector: 'AB', items, notes };
    await replaceVersion(previous?.notes, () => dispatch(saveInspection({ ...draft, values })));
    savedNotes.add(notes);
    countEvent(previous ? 'inspection edited' : 'inspection added');
    await sync(job);
  }

  const actions = {
    syncInspections: sync,
    addInspection: (job: Job) => saveVersion(job, undefined),
    editInspection: (job: Job, choice: number) =>
      saveVersion(job, selectInspection(job, choice, false)),

    async deleteInspection(job: Job, choice: number) {
      const inspection = selectInspection(job, choice, false);
      if (!inspection) return;
      const { notes } = inspection;
      await replaceVersion(notes, () => job.app.store.dispatch(deleteInspection(inspection)));
      deletedNotes.add(notes);
      countEvent('inspection deleted');
      await sync(job);
    },

    async resolveConflict(job: Job, choice: number) {
      const inspection = selectInspection(job, choice, true);
      if (!inspection?.conflict) return;
      const [kept, dropped] =
        choice % 2 ? (['local', 'remote'] as const) : (['remote', 'local'] as const);
      // Keeping the local version overrules another phone's deletion of it.
      if (kept === 'local') deletedNotes.delete(inspection.conflict.local?.notes ?? '');
      await replaceVersion(inspection.conflict[dropped]?.notes, () =>
        job.app.store.dispatch(resolveConflict(inspection, kept)),
      );
      countEvent('conflict resolved');
      await sync(job);
    },
  };

  function checkNoneLost(existingNotes: string[]) {
    const replacedNotes = [...replacements].map(({ notes }) => notes);
    for (const notes of savedNotes) {
      if (existingNotes.includes(notes) || replacedNotes.includes(notes)) continue;
      reportViolation(3, `The inspection "${notes}" is lost`);
    }
  }

  const listModuleNotes = () => listNotes(site.cranes.flatMap((crane) => crane.getInspections()));

  return {
    actions,

    check(phones: readonly ModelPhone[]) {
      const versions = phones
        .flatMap((phone) => site.cranes.flatMap(({ serial }) => listInspections(phone, serial)))
        .flatMap((inspection) => [inspection, inspection.conflict?.remote ?? inspection]);
      checkNoneLost([...listModuleNotes(), ...listNotes(versions)]);
    },

    /** Holds once every phone has synchronised with every module, and no conflict is left. */
    checkConvergence(phones: readonly ModelPhone[]) {
      const moduleNotes = listModuleNotes();
      checkNoneLost(moduleNotes);
      moduleNotes.forEach((notes, index) => {
        if (deletedNotes.has(notes)) reportViolation(3, `The inspection "${notes}" returned`);
        if (notes === moduleNotes[index + 1]) reportViolation(3, `"${notes}" is duplicated`);
      });
      for (const phone of phones) {
        const notes = listNotes(
          site.cranes.flatMap(({ serial }) => listInspections(phone, serial)),
        );
        if (notes.join() === moduleNotes.join()) continue;
        reportViolation(3, `A phone holds [${notes}], and the modules hold [${moduleNotes}]`);
      }
    },
  };
}
