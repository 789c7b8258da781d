import { rejectOnAbort, throwIfAborted } from '../../utils/abort';
import { AppError, hasErrorCode } from '../../utils/appError';
import { waitForDelay } from '../../utils/clock';
import type { ModuleStatus } from '../../utils/crane/savedModule';
import { factorySsidPrefix } from '../../utils/crane/wifiRules';
import { createMutex } from '../../utils/mutex';
import type { DeviceAdapters, JoinOutcome, WifiCredentials } from '../deviceAdapters';
import type { CredentialStore } from '../storage/credentialStore';
import type { HttpClient } from './httpClient';
import { createOtherCraneError, fetchStatus } from './moduleStatus';

/** Includes the time that the user spends in the system's join dialog. */
const userJoinTimeoutMs = 60_000;
const probeIntervalMs = 1000;

export type JoinTarget =
  | { kind: 'saved'; expectedSerial: string }
  | { kind: 'network'; credentials: WifiCredentials; expectedSerial?: string }
  | { kind: 'prefix'; password: string; expectedSerial?: undefined }
  /** The network that the user joined in the system settings. */
  | { kind: 'currentNetwork'; expectedSerial?: string };

export type JoinResult =
  | { outcome: 'reached'; status: ModuleStatus }
  /** See `JoinOutcome`. `noAnswer`: the phone may have joined, but no module answers. */
  | { outcome: 'failed' | 'unavailable' | 'noAnswer' | 'passwordMissing' };

export type WifiLink = ReturnType<typeof createWifiLink>;

/** Gets the phone onto a module's network. Only an answer from `/status` proves a join. */
export function createWifiLink(
  { wifi, clock }: DeviceAdapters,
  httpClient: HttpClient,
  credentialStore: CredentialStore,
) {
  // The platforms allow one join at a time, and a release must not overtake a join.
  const runExclusive = createMutex();
  // iOS fails every request while its local-network prompt is open.
  const firstProbeDurationMs = wifi.discovery === 'prefixJoin' ? 30_000 : 5000;
  let candidates: readonly WifiCredentials[] = [];
  // The pair that the last join proved. Null for a network that the user joined.
  let verifiedCredentials: WifiCredentials | null = null;
  let isJoining = false;

  function runJoin(signal: AbortSignal, join: () => Promise<JoinOutcome>): Promise<JoinOutcome> {
    const outcome = runExclusive(async () => {
      throwIfAborted(signal);
      isJoining = true;
      verifiedCredentials = null;
      return join().finally(() => (isJoining = false));
    });
    return rejectOnAbort(outcome, signal);
  }

  async function pollStatus(durationMs: number, signal: AbortSignal): Promise<JoinResult> {
    const endAtMs = clock.now() + durationMs;
    for (;;) {
      try {
        return { outcome: 'reached', status: await fetchStatus(httpClient, signal) };
      } catch (error) {
        if (hasErrorCode(error, 'CANCELLED')) throw error;
        if (clock.now() >= endAtMs) return { outcome: 'noAnswer' };
      }
      await rejectOnAbort(waitForDelay(clock, probeIntervalMs), signal);
    }
  }

  async function joinCandidates(joinTimeoutMs: number, probeMs: number, signal: AbortSignal) {
    let result: JoinResult = { outcome: 'passwordMissing' };
    for (const credentials of candidates) {
      const outcome = await runJoin(signal, () => wifi.joinNetwork(credentials, joinTimeoutMs));
      if (outcome === 'unavailable') return { outcome };
      result = outcome === 'failed' ? { outcome } : await pollStatus(probeMs, signal);
      if (result.outcome === 'reached') return { ...result, credentials };
    }
    return result;
  }

  function promoteCandidate(credentials: WifiCredentials) {
    // iOS tries no password while it is on the SSID, which the system settings may have kept joined.
    const isPasswordUntested =
      wifi.discovery === 'prefixJoin' &&
      credentials === candidates[0] &&
      credentials.ssid === candidates[1]?.ssid;
    // The old pair can work just before the module restarts its network, so the new one stays.
    const isFinal = credentials === candidates[0] && !isPasswordUntested;
    const fallbacks = isFinal ? [] : candidates.filter((other) => other !== credentials);
    candidates = [credentials, ...fallbacks];
    verifiedCredentials = isPasswordUntested ? null : credentials;
  }

  async function joinWithCredentials(options: {
    expectedSerial: string | undefined;
    joinTimeoutMs: number;
    probeMs: number;
    signal: AbortSignal;
  }): Promise<JoinResult> {
    const { expectedSerial, joinTimeoutMs, probeMs, signal } = options;
    const result = await joinCandidates(joinTimeoutMs, probeMs, signal);
    if (!('credentials' in result)) return result;
    const { status, credentials } = result;
    const isChosenNetwork = status.ssid === credentials.ssid;
    const isChosenModule = expectedSerial ? status.serial === expectedSerial : isChosenNetwork;
    if (!isChosenModule) throw createOtherCraneError(status);
    if (isChosenNetwork) promoteCandidate(credentials);
    return { outcome: 'reached', status };
  }

  async function joinByPrefix(password: string, signal: AbortSignal): Promise<JoinResult> {
    const outcome = await runJoin(signal, () =>
      wifi.joinNetworkByPrefix(factorySsidPrefix, password),
    );
    if (outcome === 'failed' || outcome === 'unavailable') return { outcome };
    const result = await pollStatus(firstProbeDurationMs, signal);
    if (result.outcome === 'reached') candidates = [{ ssid: result.status.ssid, password }];
    return result;
  }

  async function probeCurrentNetwork(
    expectedSerial: string | undefined,
    probeMs: number,
    signal: AbortSignal,
  ): Promise<JoinResult> {
    verifiedCredentials = null;
    await runExclusive(async () => (signal.aborted ? undefined : wifi.bindToCurrentNetwork()));
    const result = await pollStatus(probeMs, signal);
    if (result.outcome === 'reached' && expectedSerial && result.status.serial !== expectedSerial) {
      throw createOtherCraneError(result.status);
    }
    return result;
  }

  return {
    isJoining: () => isJoining,
    getVerifiedCredentials: () => verifiedCredentials,
    release: () => runExclusive(() => wifi.releaseNetwork()),

    /** A join that the user started. Throws `SERIAL_MISMATCH` when another crane answers. */
    async join(target: JoinTarget, signal: AbortSignal): Promise<JoinResult> {
      const { expectedSerial } = target;
      const probeMs = firstProbeDurationMs;
      if (target.kind === 'prefix') return joinByPrefix(target.password, signal);
      if (target.kind === 'currentNetwork') {
        const result = await probeCurrentNetwork(expectedSerial, probeMs, signal);
        if (result.outcome === 'reached') {
          const { serial, ssid } = result.status;
          const storedCandidates = await credentialStore.load(serial);
          // The user typed a password before the phone turned out to refuse the join.
          const typedCandidates = candidates.filter((candidate) => candidate.ssid === ssid);
          candidates = storedCandidates.length > 0 ? storedCandidates : typedCandidates;
        }
        return result;
      }
      candidates =
        target.kind === 'saved'
          ? await credentialStore.load(target.expectedSerial)
          : [target.credentials];
      const joinTimeoutMs = userJoinTimeoutMs;
      return joinWithCredentials({ expectedSerial, joinTimeoutMs, probeMs, signal });
    },

    /** Joins the same module again, sharing `timeoutMs` among the candidates. */
    async rejoin(expectedSerial: string, timeoutMs: number, signal: AbortSignal): Promise<void> {
      const joinTimeoutMs = timeoutMs / Math.max(1, candidates.length);
      let result = await joinWithCredentials({ expectedSerial, joinTimeoutMs, probeMs: 0, signal });
      if (result.outcome === 'unavailable' || result.outcome === 'passwordMissing') {
        result = await probeCurrentNetwork(expectedSerial, 0, signal);
      }
      if (result.outcome !== 'reached') {
        throw new AppError('CONNECTION_FAILED', `Rejoining ${expectedSerial}: ${result.outcome}`);
      }
    },

    async saveCandidates(serial: string) {
      // No candidates can mean that the stored ones could not be read.
      if (candidates.length > 0) await credentialStore.save(serial, candidates);
    },

    /** Stores the new pair ahead of the current one. Rejects without a change if that fails. */
    async addCandidate(serial: string, credentials: WifiCredentials) {
      const previousCandidates = candidates;
      const allCandidates = [credentials, ...previousCandidates];
      await credentialStore.save(serial, allCandidates);
      // After each wait, the user may have joined another crane.
      if (candidates === previousCandidates) candidates = allCandidates;

      function replaceCandidates(nextCandidates: readonly WifiCredentials[]) {
        if (candidates.includes(credentials)) candidates = nextCandidates;
      }

      return {
        /** The earlier pairs stay stored until the next connection. */
        disableFallbacks: () => replaceCandidates([credentials]),
        enableFallbacks: () => replaceCandidates(allCandidates),
        remove() {
          replaceCandidates(previousCandidates);
          return credentialStore.save(serial, previousCandidates);
        },
      };
    },
  };
}
