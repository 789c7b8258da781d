/**
 * `unconfirmed`: connected again, but the response was lost and nothing shows what happened.
 * `notRejoined`: not connected again, whether or not the module applied the change.
 */
export type CredentialChangeOutcome = 'applied' | 'notApplied' | 'unconfirmed' | 'notRejoined';

/** The power cycle also switches off the drive, so the load comes first. */
export const powerCycleSteps = [
  'Land the load and make sure that nobody is using the crane.',
  'Switch off the crane’s main disconnect and wait 30 seconds.',
  'Switch it on again and wait a minute for the module to start.',
  'Stay near the crane and tap Reconnect.',
];

export const outcomeFailureTexts = {
  notApplied: 'The change did not reach the module. Nothing was changed. Try again.',
  unconfirmed: 'The module did not confirm the change. Save it again to be sure.',
} satisfies Partial<Record<CredentialChangeOutcome, string>>;
