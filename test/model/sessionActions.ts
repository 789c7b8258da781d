import { createAccessCodeChange, createWifiChange } from '../../src/services/module/moduleSettings';
import type { JoinTarget } from '../../src/services/module/wifiLink';
import type { Role } from '../../src/utils/crane/sessionState';
import type { Job, ModelState } from './modelState';

function beginLinkAction({ phone: { user } }: Job) {
  const linkActionCount = ++user.linkActionCount;
  user.isDisconnected = false;
  return { isSuperseded: () => user.linkActionCount !== linkActionCount };
}

/** Joins `job.crane`, with the stored password if `isSaved`, and enters the code of `role`. */
export async function connectToCrane(job: Job, role: Role, isSaved: boolean): Promise<void> {
  const { app, crane, phone } = job;
  const { session } = app.services;
  const { isSuperseded } = beginLinkAction(job);
  const expectedSerial = crane.serial;
  const target: JoinTarget = isSaved
    ? { kind: 'saved', expectedSerial }
    : { kind: 'network', credentials: crane.getWifi(), expectedSerial };
  phone.user.enteredRole = null;
  const { outcome } = await session.join(target);
  if (outcome !== 'reached' || isSuperseded()) return;
  phone.user.enteredRole = role;
  await session.authenticate(crane.getAccessCodes()[`${role}Code`]);
}

async function leaveCrane(job: Job, leave: () => Promise<void>) {
  const { isSuperseded } = beginLinkAction(job);
  job.phone.user.enteredRole = null;
  await leave();
  if (!isSuperseded()) job.phone.user.isDisconnected = true;
}

export function createSessionActions({ site, countEvent }: ModelState) {
  return {
    connect: (job: Job, choice: number) =>
      connectToCrane(job, choice % 2 ? 'operator' : 'technician', choice % 3 > 0),

    async connectToOtherCrane(job: Job) {
      const crane = site.cranes.find((candidate) => candidate !== job.crane) ?? job.crane;
      void job.app.services.session.disconnect();
      await connectToCrane({ ...job, crane }, 'technician', false);
    },

    async unlock({ app, crane, phone }: Job, choice: number) {
      const { session } = app.services;
      const isCorrect = choice % 4 > 0;
      if (isCorrect && session.findConnection(crane.serial)) phone.user.enteredRole = 'technician';
      const code = isCorrect ? crane.getAccessCodes().technicianCode : '0007';
      await session.unlockTechnician(crane.serial, code);
      countEvent('unlocked');
    },

    reconnect: async ({ app }: Job) => app.services.session.reconnect(),
    disconnect: (job: Job) => leaveCrane(job, job.app.services.session.disconnect),
    openOffline: (job: Job) =>
      leaveCrane(job, () => job.app.services.session.openOffline(job.crane.serial)),

    async changeCredentials({ app, crane, stepIndex }: Job, choice: number) {
      const wifi = { ssid: `${crane.serial} ${stepIndex}`, password: `password-${stepIndex}` };
      const change =
        choice % 3
          ? createWifiChange(wifi)
          : createAccessCodeChange({ technicianCode: String(7000 + stepIndex) });
      const outcome = await app.services.session.changeCredentials(crane.serial, change);
      countEvent(`credential change ${outcome}`);
    },
  };
}
