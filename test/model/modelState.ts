import { AsyncLocalStorage } from 'node:async_hooks';

import type { SimulatedCrane } from '../../dev/simulator';
import type { Role } from '../../src/utils/crane/sessionState';
import type { TestPhone, TestSite } from '../support/testSite';

export const invariants = {
  1: 'No drive write is sent after a loss, resent without a response, or sent to another serial',
  2: 'Every verified value equalled the value of the simulator when it was read back',
  3: 'No saved inspection or set is lost or duplicated, and no deleted one returns',
  4: 'No stale reading is shown as live',
  5: 'An operator changes nothing but a fault reset',
  6: 'At most one socket and one join are active, and none remains after Disconnect',
};

/** What the user of one phone has done, and what the phone's adapters have observed. */
export interface UserState {
  /** The role of the access code that the user entered last. */
  enteredRole: Role | null;
  /** How often the session has left the state `connected`. */
  lossCount: number;
  /** Counts Connect, Disconnect and Open offline, each of which supersedes the previous one. */
  linkActionCount: number;
  isDisconnected: boolean;
  isForeground: boolean;
  activeJoinCount: number;
  /** How late the samples of an established stream arrive. */
  streamDelayMs: number;
}

export type ModelPhone = TestPhone & { user: UserState };

/** One user action, from the press to its result. */
export interface Job {
  phone: ModelPhone;
  /** The app process in which the job runs. A restart replaces `phone.app`. */
  app: TestPhone['app'];
  crane: SimulatedCrane;
  /** Unique in the sequence. */
  stepIndex: number;
  lossCountAtStart: number;
  unansweredWrites: Set<string>;
  /** By code: the simulator's values at the job's reads since it last wrote that code. */
  readBackValues: Map<string, number[]>;
}

/** How often each state or outcome was reached. */
export type Coverage = Record<string, number>;

export type ModelState = ReturnType<typeof createModelState>;

export function createModelState(site: TestSite, coverage: Coverage) {
  const failures: string[] = [];
  return {
    site,
    failures,
    /** Attributes each request to the job that caused it. */
    jobContext: new AsyncLocalStorage<Job>(),
    countEvent: (name: string) => void (coverage[name] = (coverage[name] ?? 0) + 1),
    /** Does not throw, because the app would catch an error from inside an adapter. */
    reportViolation(invariantNumber: keyof typeof invariants, detail: string) {
      failures.push(`Invariant ${invariantNumber} (${invariants[invariantNumber]}): ${detail}`);
    },
  };
}

/** Maps any natural number to an item, or to undefined when `items` is empty. */
export function selectItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
