import { setImmediate } from 'node:timers/promises';

import { syncInspections } from '../../src/redux/inspections/syncInspections';
import { AppError } from '../../src/utils/appError';
import { createTestSite } from '../support/testSite';
import { createDriveActions } from './driveActions';
import { baseLatencyMs } from './faults';
import { createInspectionModel } from './inspectionModel';
import { createObservedWifi, observeLink } from './linkInvariants';
import {
  createModelState,
  type Coverage,
  type Job,
  type ModelPhone,
  type UserState,
} from './modelState';
import { createSessionActions } from './sessionActions';
import { createSetModel } from './setModel';
import { createWriteInvariants } from './writeInvariants';

export type ModelSite = Awaited<ReturnType<typeof startModelSite>>;
export type ActionName = keyof ModelSite['actions'];

const otherCraneOptions = { serial: '5A17-99999', craneName: 'Bay 9 hoist', ssid: 'CRANE-9999' };

const createUserState = (): UserState => ({
  enteredRole: null,
  lossCount: 0,
  linkActionCount: 0,
  isDisconnected: false,
  isForeground: true,
  activeJoinCount: 0,
  streamDelayMs: 0,
});

/** Two cranes with the same passwords and codes, and two phones whose adapters are observed. */
export async function startModelSite(coverage: Coverage) {
  const site = createTestSite({ cranes: [{}, otherCraneOptions], yieldToEventLoop: setImmediate });
  const model = createModelState(site, coverage);
  const writeInvariants = createWriteInvariants(model);
  const inspectionModel = createInspectionModel(model);
  const setModel = createSetModel(model);
  const linkChecks = new Map<ModelPhone, () => void>();
  const pendingJobs = new Set<Job>();

  function getOpenCrane({ app }: ModelPhone) {
    const { moduleSerial } = app.store.getState().session;
    return site.cranes.find(({ serial }) => serial === moduleSerial) ?? site.crane;
  }

  /** Does not wait for the job. An `AppError` is a result that the screens show. */
  function startJob(phone: ModelPhone, stepIndex: number, run: (job: Job) => Promise<unknown>) {
    const job: Job = {
      phone,
      stepIndex,
      app: phone.app,
      crane: getOpenCrane(phone),
      lossCountAtStart: phone.user.lossCount,
      unansweredWrites: new Set(),
      readBackValues: new Map(),
    };
    pendingJobs.add(job);
    return model.jobContext
      .run(job, async () => run(job))
      .catch((error: Error) => error instanceof AppError || model.failures.push(`${error.stack}`))
      .finally(() => pendingJobs.delete(job));
  }

  function observeApp(phone: ModelPhone) {
    const { store } = phone.app;
    let previousState = store.getState().session.state;
    writeInvariants.observeApp(phone);
    linkChecks.set(phone, observeLink(model, phone));
    store.subscribe(() => {
      const { state, lossReason } = store.getState().session;
      if (state === previousState) return;
      model.countEvent(`${previousState} to ${lossReason?.kind ?? state}`);
      if (previousState === 'connected') phone.user.lossCount += 1;
      previousState = state;
      if (state !== 'connected') return;
      // The navigator does this for each new connection.
      void startJob(phone, -1, ({ crane }) =>
        store.dispatch(syncInspections(crane.serial, 'connection')),
      );
    });
  }

  async function addPhone() {
    const user = createUserState();
    let wifi: ReturnType<typeof createObservedWifi> | undefined;
    const testPhone = await site.addPhone({
      createWifi: (link) => (wifi = createObservedWifi(model, link, user)).adapter,
    });
    const phone = Object.assign(testPhone, {
      user,
      async restartObservedApp() {
        wifi?.cancelJoins();
        Object.assign(user, createUserState(), { linkActionCount: user.linkActionCount + 1 });
        await testPhone.restartApp();
        observeApp(phone);
      },
    });
    phone.link.setLatencyMs(baseLatencyMs);
    observeApp(phone);
    return phone;
  }

  const phones = [await addPhone(), await addPhone()] as const;

  function throwOnFailure() {
    if (model.failures.length > 0) throw new Error(model.failures.join('\n'));
  }

  /** Checks invariants 4 and 6 after every timer, and invariant 3 at the end. */
  async function advanceUntil(isDone: () => boolean) {
    await site.advanceUntil(() => {
      // The app's timers of this instant have all run only once no timer is due.
      if (site.clock.getNextDueAtMs() > site.clock.now()) linkChecks.forEach((check) => check());
      throwOnFailure();
      return isDone();
    });
    inspectionModel.check(phones);
    setModel.check(phones);
    throwOnFailure();
  }

  return {
    model,
    phones,
    getOpenCrane,
    startJob,
    advanceUntil,
    actions: {
      ...createSessionActions(model),
      ...createDriveActions(model, writeInvariants, setModel),
      ...inspectionModel.actions,
      ...setModel.actions,
    },

    hasPendingJob: () => [...pendingJobs].some(({ app, phone }) => app === phone.app),

    advanceTime(durationMs: number) {
      const endAtMs = site.clock.now() + durationMs;
      site.clock.setTimeout(() => undefined, durationMs);
      return advanceUntil(() => site.clock.now() >= endAtMs);
    },

    checkConvergence() {
      inspectionModel.checkConvergence(phones);
      throwOnFailure();
    },
  };
}
