import type { SimulatedCrane } from '../../dev/simulator';
import { resetFault } from '../../src/services/module/faultReset';
import { createKeypad } from '../../src/services/module/keypad';
import { waitForDelay } from '../../src/utils/clock';
import type { KeypadKey } from '../../src/utils/drive/keypad';
import type { ParameterChange } from '../../src/utils/parameters/parameterChange';
import { createSet, startSetWrite } from '../support/parameterSets';
import { selectItem, type Job, type ModelState } from './modelState';
import type { createSetModel } from './setModel';
import type { createWriteInvariants } from './writeInvariants';

/** A01-03 changes B03-03 as a side effect, and B02-02 must not exceed B02-01. */
export const changedCodes = ['A01-03', 'B01-01', 'B01-02', 'B02-01', 'B02-02', 'B03-03', 'B05-01'];

const keySequences: KeypadKey[][] = [
  ['up', 'enter'],
  ['down', 'enter'],
  ['up', 'up', 'left', 'enter', 'down'],
  ['down', 'escape', 'down', 'enter', 'up', 'enter'],
];

const confirmationDelayMs = 800;

/** Valid changes to the subset of `changedCodes` that the bits of `choice` select. */
function createChanges(crane: SimulatedCrane, choice: number): ParameterChange[] {
  return crane
    .getParameters()
    .filter(({ code }) => changedCodes.includes(code))
    .filter((_parameter, index) => (choice >> index) & 1)
    .map((parameter) => {
      const { options, min, max } = parameter;
      const wholeValue = Math.ceil(min) + (choice % Math.floor(max - min));
      return { parameter, newValue: selectItem(options ?? [], choice)?.value ?? wholeValue };
    });
}

/** Leaves the drive's keypad in the editor of a parameter, which random keys would rarely reach. */
function openKeypadEditor(crane: SimulatedCrane, groupIndex: number) {
  crane.module.keypad.resetMenu();
  const groupKeys = Array.from({ length: groupIndex }, (): KeypadKey => 'down');
  const keys: KeypadKey[] = ['down', 'enter', ...groupKeys, 'enter', 'enter'];
  keys.forEach((key) => crane.pressKey(key));
}

export function createDriveActions(
  { countEvent }: ModelState,
  writeInvariants: ReturnType<typeof createWriteInvariants>,
  setModel: ReturnType<typeof createSetModel>,
) {
  const getConnection = ({ app, crane }: Job) => app.services.session.getConnection(crane.serial);

  return {
    async writeParameters(job: Job, choice: number) {
      const changes = createChanges(job.crane, choice);
      const report = await job.app.services.parameters.writeChanges(getConnection(job), changes);
      writeInvariants.checkResults(job, report.results);
    },

    async writeSet(job: Job, choice: number) {
      const { phone, crane } = job;
      const entries = createChanges(crane, choice).map((change) => [
        change.parameter.code,
        change.newValue,
      ]);
      const set = createSet(crane, Object.fromEntries(entries));
      const { results, isFinished, backupSetId } = await startSetWrite(phone, crane, set);
      writeInvariants.checkResults(job, results);
      setModel.expectSaved(crane, backupSetId);
      countEvent(isFinished ? 'set write finished' : 'set write interrupted');
    },

    async pressKeys(job: Job, choice: number) {
      const { parameters, adapters } = job.app.services;
      const keypad = createKeypad({
        connection: getConnection(job),
        parameters,
        async onStored(_before, result) {
          countEvent('keypad value stored');
          writeInvariants.checkResults(job, [result]);
        },
      });
      openKeypadEditor(job.crane, choice % 3);
      await keypad.refreshDisplay();
      selectItem(keySequences, choice)?.forEach(keypad.pressKey);
      await waitForDelay(adapters.clock, confirmationDelayMs);
      keypad.confirmStore();
    },

    async resetFault(job: Job, choice: number) {
      const { crane, app } = job;
      const connection = getConnection(job);
      crane.raiseFault('oC', { isPersistent: choice % 4 === 0 });
      const { outcome } = await resetFault(connection, app.services.adapters.clock, 'oC');
      countEvent(`fault reset ${outcome}`);
      if (outcome === 'cleared') writeInvariants.checkFaultCleared(job);
    },
  };
}
