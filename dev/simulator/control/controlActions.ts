import * as v from 'valibot';

import { parseInput } from '../api/requestSchemas';
import type { SimulatedCrane } from '../crane';
import type { PhoneLink } from '../link/phoneLink';

const nonNegativeNumber = v.pipe(v.number(), v.finite(), v.minValue(0));
const switchInput = v.object({ isEnabled: v.boolean() });
const runInput = v.object({
  direction: v.picklist(['up', 'down']),
  loadPct: v.pipe(nonNegativeNumber, v.maxValue(200)),
});
const faultInput = v.object({ code: v.string(), isPersistent: v.optional(v.boolean()) });
const codeInput = v.object({ code: v.string() });
const parameterInput = v.object({ code: v.string(), value: v.number() });
const logInput = v.object({ log: v.picklist(['faults', 'alarms', 'runs', 'trends']) });
const filterInput = v.object({
  method: v.optional(v.string()),
  pathPrefix: v.optional(v.string()),
});
const interruptionInput = v.object({
  ...filterInput.entries,
  writeNumber: v.pipe(v.number(), v.integer(), v.minValue(1)),
  moment: v.picklist(['before', 'after']),
});

type Action<Target> = (target: Target, body: unknown) => unknown;

function defineAction<Target, Input>(
  schema: v.GenericSchema<unknown, Input>,
  apply: (target: Target, input: Input) => unknown,
): Action<Target> {
  return (target, body) => apply(target, parseInput(schema, body ?? {}));
}

/** `POST cranes/{serial}/{action}` */
export const craneActions: Record<string, Action<SimulatedCrane>> = {
  'start-run': defineAction(runInput, (crane, input) => crane.startRun(input)),
  'release-run-command': (crane) => crane.releaseRunCommand(),
  'stop-run': (crane) => crane.stopRun(),
  'automatic-lifts': defineAction(switchInput, (crane, { isEnabled }) =>
    crane.setAutomaticLifts(isEnabled),
  ),
  'run-command': defineAction(switchInput, (crane, { isEnabled }) =>
    crane.setRunCommand(isEnabled),
  ),
  'raise-fault': defineAction(faultInput, (crane, { code, ...options }) =>
    crane.raiseFault(code, options),
  ),
  'clear-fault': (crane) => crane.clearFault(),
  'raise-alarm': defineAction(codeInput, (crane, { code }) => crane.raiseAlarm(code)),
  'clear-alarms': (crane) => crane.clearAlarm(),
  'power-off': (crane) => crane.powerOff(),
  'power-on': (crane) => crane.powerOn(),
  'expire-tokens': (crane) => crane.expireTokens(),
  'restore-factory-access': (crane) => crane.restoreFactoryAccess(),
  'set-clock': defineAction(v.object({ timeMs: nonNegativeNumber }), (crane, { timeMs }) =>
    crane.setClock(timeMs),
  ),
  'set-parameter': defineAction(parameterInput, (crane, { code, value }) =>
    crane.setParameter(code, value),
  ),
  'substitute-write': defineAction(parameterInput, (crane, { code, value }) =>
    crane.substituteNextWrite(code, value),
  ),
  'storage-full': defineAction(switchInput, (crane, { isEnabled }) =>
    crane.setStorageFull(isEnabled),
  ),
  'reset-log': defineAction(logInput, (crane, { log }) => crane.resetLog(log)),
  'reset-inspections': (crane) => crane.resetInspections(),
};

/** `POST link/{action}` */
export const linkActions: Record<string, Action<PhoneLink>> = {
  'drop-traffic': defineAction(switchInput, (link, { isEnabled }) =>
    link.setTrafficDropped(isEnabled),
  ),
  latency: defineAction(v.object({ latencyMs: nonNegativeNumber }), (link, { latencyMs }) =>
    link.setLatencyMs(latencyMs),
  ),
  bandwidth: defineAction(
    v.object({ bytesPerSecond: nonNegativeNumber }),
    (link, { bytesPerSecond }) => link.setBandwidthLimit(bytesPerSecond || null),
  ),
  'drop-at-write': defineAction(interruptionInput, (link, input) =>
    link.dropConnectionAtWrite(input),
  ),
  'lose-response': defineAction(filterInput, (link, filter) => link.loseNextResponse(filter)),
  'corrupt-response': defineAction(filterInput, (link, filter) => link.corruptNextResponse(filter)),
  'corrupt-stream': (link) => link.sendStreamMessage(),
  'truncate-trend': (link) => link.truncateNextTrend(),
  'clear-faults': (link) => link.clearFaults(),
};

/** `POST wifi/{action}` */
export const wifiActions: Record<string, Action<PhoneLink>> = {
  join: defineAction(v.object({ ssid: v.string(), password: v.string() }), (link, credentials) => ({
    joined: link.joinNetwork(credentials),
  })),
  'join-prefix': defineAction(
    v.object({ ssidPrefix: v.string(), password: v.string() }),
    (link, { ssidPrefix, password }) => ({
      joined: link.joinNetworkByPrefix(ssidPrefix, password),
    }),
  ),
  leave: (link) => link.leaveNetwork(),
};
