import type { SimulatedCrane } from '../../dev/simulator';
import { selectPhoneSets } from '../../src/redux/parameterSets/phoneSets';
import { saveDriveAsSet } from '../../src/redux/parameterSets/saveDriveAsSet';
import { copySet, deleteSet, renameSet } from '../../src/redux/parameterSets/setActions';
import {
  packValues,
  unpackSet,
  type ParameterSet,
} from '../../src/utils/parameterSets/parameterSet';
import { selectItem, type Job, type ModelPhone, type ModelState } from './modelState';

type SetOwner = ModelPhone | SimulatedCrane;

/** What the finished actions imply for one set on one phone or module. */
interface Expectation {
  /** Null when either is correct: an action is pending, failed, or overlapped another. */
  isPresent: boolean | null;
  startedCount: number;
  pendingCount: number;
}

function listSets(owner: SetOwner): ParameterSet[] {
  if ('getSets' in owner) return owner.getSets();
  return selectPhoneSets(owner.app.store.getState()).map(unpackSet);
}

/** Every name of a user's set starts with the label of the step that saved it. */
const getLabel = ({ name }: ParameterSet) => /^Set \d+/.exec(name)?.[0] ?? name;

/** The parameter set actions, and invariant 3 for them. */
export function createSetModel({ site, countEvent, reportViolation }: ModelState) {
  const expectationsByOwner = new Map<SetOwner, Map<string, Expectation>>();
  const packedValuesById = new Map<string, string>();

  function getExpectation(owner: SetOwner, id: string): Expectation {
    const expectations = expectationsByOwner.get(owner) ?? new Map<string, Expectation>();
    const expectation = expectations.get(id) ?? {
      isPresent: null,
      startedCount: 0,
      pendingCount: 0,
    };
    expectationsByOwner.set(owner, expectations.set(id, expectation));
    return expectation;
  }

  /** Resolves to true if no other change of the set overlapped `change`. */
  async function trackChange(expectation: Expectation, change: () => Promise<unknown>) {
    const wasIdle = expectation.pendingCount === 0;
    const startedCount = ++expectation.startedCount;
    expectation.pendingCount += 1;
    await change().finally(() => (expectation.pendingCount -= 1));
    return wasIdle && startedCount === expectation.startedCount;
  }

  async function changePresence(
    expectation: Expectation,
    isPresent: boolean | null,
    change: () => Promise<unknown>,
  ) {
    if (expectation.isPresent !== isPresent) expectation.isPresent = null;
    if (await trackChange(expectation, change)) expectation.isPresent = isPresent;
  }

  function expectSaved(owner: SetOwner, id: string) {
    const expectation = getExpectation(owner, id);
    if (expectation.startedCount === 0) expectation.isPresent = true;
  }

  function selectSet({ phone, crane }: Job, choice: number) {
    const candidates = [
      ...listSets(phone).map((set) => ({ set, owner: phone, location: 'phone' as const })),
      ...listSets(crane).map((set) => ({ set, owner: crane, location: 'module' as const })),
    ];
    return selectItem(candidates, choice);
  }

  const actions = {
    async saveSet({ app, phone, crane, stepIndex }: Job) {
      const { set, phoneError, moduleError } = await app.store.dispatch(
        saveDriveAsSet(crane.serial, { name: `Set ${stepIndex}`, kind: 'user' }),
      );
      packedValuesById.set(set.id, packValues(set.values));
      if (!phoneError) expectSaved(phone, set.id);
      if (!moduleError) expectSaved(crane, set.id);
      countEvent('set saved');
    },

    async renameSet(job: Job, choice: number) {
      const selected = selectSet(job, choice);
      if (!selected) return;
      const { set, location } = selected;
      const name = `${getLabel(set).slice(0, 20)} name ${job.stepIndex}`;
      await job.app.store.dispatch(renameSet({ location, id: set.id }, name));
      countEvent('set renamed');
    },

    async copySet(job: Job, choice: number) {
      const selected = selectSet(job, choice);
      if (!selected) return;
      const isToPhone = selected.location === 'module';
      const expectation = getExpectation(isToPhone ? job.phone : job.crane, selected.set.id);
      await changePresence(expectation, true, () =>
        job.app.store.dispatch(copySet(selected.set, isToPhone ? 'phone' : 'module')),
      );
      countEvent('set copied');
    },

    async deleteSet(job: Job, choice: number) {
      const selected = selectSet(job, choice);
      if (!selected) return;
      const { set, owner, location } = selected;
      // A set write stores the last backup again while the drive still has its values.
      const isPresent = set.kind === 'backup' ? null : false;
      await changePresence(getExpectation(owner, set.id), isPresent, () =>
        job.app.store.dispatch(deleteSet({ location, id: set.id })),
      );
      countEvent('set deleted');
    },
  };

  function checkOwner(owner: SetOwner) {
    const sets = listSets(owner);
    for (const [id, { isPresent }] of expectationsByOwner.get(owner) ?? []) {
      if (isPresent === null || isPresent === sets.some((set) => set.id === id)) continue;
      reportViolation(3, `The set ${id} ${isPresent ? 'is lost' : 'returned'}`);
    }
    const labels = sets.filter(({ kind }) => kind === 'user').map(getLabel);
    if (new Set(labels).size < labels.length) reportViolation(3, `[${labels}] has a duplicate`);
    for (const { id, name, values } of sets) {
      const packedValues = packedValuesById.get(id);
      if (packedValues && packedValues !== packValues(values)) {
        reportViolation(3, `The values of "${name}" changed`);
      }
    }
  }

  return {
    actions,
    expectSaved,
    check: (phones: readonly ModelPhone[]) => [...phones, ...site.cranes].forEach(checkOwner),
  };
}
