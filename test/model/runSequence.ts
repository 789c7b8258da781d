import type { SimulatedCrane } from '../../dev/simulator';
import { selectModuleRecords } from '../../src/redux/inspections/selectors';
import type { Role } from '../../src/utils/crane/sessionState';
import { baseLatencyMs, faults, setForeground } from './faults';
import { listInspections } from './inspectionModel';
import { startModelSite, type ModelSite } from './modelSite';
import type { Coverage, Job } from './modelState';
import type { Fault, Sequence, Step } from './sequence';
import { connectToCrane } from './sessionActions';

type Phone = ModelSite['phones'][number];

const maxConnectAttemptCount = 3;
/** One round for each phone to send, one for conflicts that this causes, and one to read. */
const syncRoundCount = 4;

const getState = ({ app }: Phone) => app.store.getState().session.state;

function createRunner(site: ModelSite) {
  const { model, phones, actions } = site;
  const faultEndings = new Set<() => void>();

  async function injectFault(phone: Phone, { name, choice, durationMs }: Fault) {
    model.countEvent(`fault ${name}`);
    if (site.hasPendingJob()) model.countEvent('fault during a job');
    function scheduleEnd(restore: () => void) {
      const endFault = () => faultEndings.delete(endFault) && restore();
      faultEndings.add(endFault);
      model.site.clock.setTimeout(endFault, durationMs);
    }
    const crane = site.getOpenCrane(phone);
    const restartApp = phone.restartObservedApp;
    await faults[name]({ model, phone, crane, choice, scheduleEnd, restartApp });
  }

  function endFaults() {
    faultEndings.forEach((endFault) => endFault());
    for (const { link } of phones) {
      link.clearFaults();
      link.setLatencyMs(baseLatencyMs);
    }
  }

  async function runJob(phone: Phone, run: (job: Job) => Promise<unknown>) {
    let isFinished = false;
    void site.startJob(phone, -1, run).then(() => (isFinished = true));
    await site.advanceUntil(() => isFinished);
  }

  function isLive(phone: Phone, crane: SimulatedCrane): boolean {
    const { session, liveSignals } = phone.app.services;
    return session.findConnection(crane.serial) !== null && liveSignals.getDriveStatus() !== null;
  }

  /** Times out if the session stays in a transient state, or connected without readings. */
  function waitForStableSession(phone: Phone) {
    return site.advanceUntil(
      () =>
        isLive(phone, site.getOpenCrane(phone)) ||
        ['idle', 'lost', 'authenticating'].includes(getState(phone)),
    );
  }

  async function ensureConnected(phone: Phone, crane: SimulatedCrane, role: Role) {
    if (isLive(phone, crane)) return;
    endFaults();
    // Another phone's pending change of credentials can end an attempt.
    for (let attemptCount = 0; attemptCount <= maxConnectAttemptCount; attemptCount += 1) {
      await waitForStableSession(phone);
      if (isLive(phone, crane)) return;
      await runJob(phone, (job) => connectToCrane({ ...job, crane }, role, false));
    }
    throw new Error(`No connection to ${crane.serial} on a healthy link: ${getState(phone)}`);
  }

  async function runStep(step: Step, stepIndex: number, roles: Sequence['roles']) {
    const { phoneIndex, action, choice, fault } = step;
    const phone = phones[phoneIndex];
    if (!phone.user.isForeground) setForeground(phone, true);
    if (step.needsConnection) {
      await ensureConnected(phone, site.getOpenCrane(phone), roles[phoneIndex]);
    }
    if (fault && fault.offsetMs < 0) {
      await injectFault(phone, fault);
      await site.advanceTime(-fault.offsetMs);
    }
    model.countEvent(`action ${action}`);
    model.countEvent(getState(phone) === 'connected' ? 'step connected' : 'step not connected');
    if (phone.user.enteredRole === 'operator') model.countEvent('step as operator');
    void site.startJob(phone, stepIndex, (job) => actions[action](job, choice));
    if (fault && fault.offsetMs >= 0) {
      await site.advanceTime(fault.offsetMs);
      await injectFault(phone, fault);
    }
    await site.advanceTime(step.delayMs);
  }

  async function synchronisePhones(crane: SimulatedCrane) {
    if (
      phones.every(
        (phone) => selectModuleRecords(phone.app.store.getState(), crane.serial).length === 0,
      )
    ) {
      return;
    }
    for (const phone of phones) {
      await runJob(phone, actions.disconnect);
      await ensureConnected(phone, crane, 'technician');
    }
    for (let roundIndex = 0; roundIndex < syncRoundCount; roundIndex += 1) {
      for (const phone of phones) {
        await runJob(phone, actions.syncInspections);
        const conflicts = listInspections(phone, crane.serial).filter(({ conflict }) => conflict);
        for (const index of conflicts.keys()) {
          await runJob(phone, (job) => actions.resolveConflict(job, index + roundIndex));
        }
      }
    }
  }

  /** On a healthy link every job ends, and what the phones have stored reaches the modules. */
  async function finishSequence() {
    endFaults();
    await site.advanceUntil(() => !site.hasPendingJob());
    for (const phone of phones) {
      await waitForStableSession(phone);
      await phone.restartObservedApp();
    }
    for (const crane of model.site.cranes) await synchronisePhones(crane);
    site.checkConvergence();
  }

  return { runStep, finishSequence };
}

/** Rejects at the first violated invariant. Adds the states that it reaches to `coverage`. */
export async function runSequence({ roles, steps }: Sequence, coverage: Coverage): Promise<void> {
  const site = await startModelSite(coverage);
  const runner = createRunner(site);
  let stepIndex = 0;
  try {
    for (const step of steps) {
      await runner.runStep(step, stepIndex, roles);
      stepIndex += 1;
    }
    await runner.finishSequence();
  } catch (cause) {
    throw new Error(`At step ${stepIndex} of ${steps.length}: ${cause}`, { cause });
  } finally {
    site.model.jobContext.disable();
    await site.model.site.close();
  }
}
