import type { SimulatedCrane } from '../../dev/simulator';
import { changedCodes } from './driveActions';
import { selectItem, type ModelPhone, type ModelState } from './modelState';

export const baseLatencyMs = 40;

export interface FaultContext {
  model: ModelState;
  phone: ModelPhone;
  crane: SimulatedCrane;
  choice: number;
  /** Calls `restore` after the duration of the fault. */
  scheduleEnd(restore: () => void): void;
  restartApp(): Promise<void>;
}

export function setForeground({ user, device }: ModelPhone, isForeground: boolean): void {
  user.isForeground = isForeground;
  device.foregroundListeners.forEach((notify) => notify(isForeground));
}

const requestMethods = ['PUT', 'PUT', 'POST', 'DELETE', 'PATCH', 'GET'];

export const faults = {
  dropTraffic({ phone: { link }, scheduleEnd }) {
    link.setTrafficDropped(true);
    scheduleEnd(() => link.setTrafficDropped(false));
  },
  cyclePower({ crane, scheduleEnd }) {
    crane.powerOff();
    scheduleEnd(crane.powerOn);
  },
  loseResponse: ({ phone, choice }) =>
    phone.link.loseNextResponse({ method: selectItem(requestMethods, choice) }),
  corruptResponse: ({ phone }) => phone.link.corruptNextResponse({ method: 'GET' }),
  interruptWrite: ({ phone, choice }) =>
    phone.link.dropConnectionAtWrite({
      writeNumber: choice % 5 ? 1 : 2,
      moment: choice % 2 ? 'before' : 'after',
      effect: choice % 3 ? 'connectionReset' : 'wifiLoss',
    }),
  addLatency({ phone: { link }, choice, scheduleEnd }) {
    link.setLatencyMs(selectItem([300, 900, 2500, 6000], choice) ?? baseLatencyMs);
    scheduleEnd(() => link.setLatencyMs(baseLatencyMs));
  },
  congestStream({ phone: { user }, choice, scheduleEnd }) {
    user.streamDelayMs = 300 + (choice % 1500);
    scheduleEnd(() => (user.streamDelayMs = 0));
  },
  closeStream: ({ phone }) => phone.link.closeStreams(),
  expireTokens: ({ crane }) => crane.expireTokens(),
  roamToOtherCrane({ model, phone: { link }, crane, scheduleEnd }) {
    const otherCrane = model.site.cranes.find((candidate) => candidate !== crane);
    if (!otherCrane || !link.getJoinedCrane()) return;
    link.roamTo(otherCrane);
    scheduleEnd(link.endRoaming);
  },
  moveToBackground({ phone, scheduleEnd }) {
    setForeground(phone, false);
    scheduleEnd(() => setForeground(phone, true));
  },
  restartApp: ({ restartApp }) => restartApp(),
  fillDisk({ phone: { device }, scheduleEnd }) {
    device.isDiskFull = true;
    scheduleEnd(() => (device.isDiskFull = false));
  },
  slowDownDisk({ phone: { device }, scheduleEnd }) {
    device.diskLatencyMs = 300;
    scheduleEnd(() => (device.diskLatencyMs = 0));
  },
  fillModuleStorage({ crane, scheduleEnd }) {
    crane.setStorageFull(true);
    scheduleEnd(() => crane.setStorageFull(false));
  },
  ignoreWrites({ crane, choice }) {
    for (const code of changedCodes.filter((_code, index) => (choice >> index) & 1)) {
      crane.substituteNextWrite(code, crane.getParameterValue(code));
    }
  },
  runHoist({ crane, scheduleEnd }) {
    if (!crane.hasPower()) return;
    crane.clearFault();
    crane.startRun();
    scheduleEnd(crane.stopRun);
  },
} satisfies Record<string, (context: FaultContext) => void | Promise<void>>;

export type FaultName = keyof typeof faults;
