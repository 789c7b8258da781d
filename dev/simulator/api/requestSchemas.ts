import * as v from 'valibot';

import { RefusalError } from '../contract';

export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new RefusalError(
    'INVALID_REQUEST',
    `${v.getDotPath(issue) ?? 'request'}: ${issue.message}`,
  );
}

function defineText(minLength: number, maxLength: number) {
  const hasValidLength = (text: string) =>
    [...text].length >= minLength && [...text].length <= maxLength;
  return v.pipe(
    v.string(),
    v.check(hasValidLength, `Expected ${minLength} to ${maxLength} code points`),
  );
}

// Date.parse moves 30 February into March instead of rejecting it.
const isCalendarDate = (text: string) => new Date(text).toJSON()?.slice(0, 10) === text;

const date = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate, 'Expected a calendar date'));
const dateTime = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Expected a date and time'),
);
const number = v.pipe(v.number(), v.finite());
const positiveNumber = v.pipe(number, v.gtValue(0));
const revision = v.pipe(v.number(), v.integer(), v.minValue(0));
const name = defineText(1, 40);
const accessCode = v.pipe(v.string(), v.regex(/^\d{4}$/, 'Expected four digits'));

export const recordId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));
export const integerText = v.pipe(v.string(), v.digits(), v.transform(Number));

export const logQuery = v.object({ afterIndex: v.optional(integerText) });
export const inspectionQuery = v.object({ afterRevision: v.optional(integerText) });
export const inspectionDeleteQuery = v.object({ storeId: v.string(), revision: integerText });

export const authRequest = v.object({ accessCode, expectedSerial: v.string() });
export const parameterWrite = v.object({ value: number, expectedValue: number });
export const faultResetRequest = v.object({ code: v.string() });

export const keypadPress = v.object({
  key: v.picklist(['up', 'down', 'left', 'right', 'enter', 'escape']),
  expectedDisplay: v.string(),
});

const baseline = v.pipe(
  v.object({
    id: recordId,
    kind: v.picklist(['new', 'logbook', 'estimate', 'overhaul']),
    date,
    baselineFullLoadH: v.pipe(number, v.minValue(0)),
  }),
  v.check(
    ({ kind, baselineFullLoadH }) =>
      kind === 'logbook' || kind === 'estimate' || baselineFullLoadH === 0,
    'baselineFullLoadH must be 0 for kinds "new" and "overhaul"',
  ),
);

const duty = v.object({
  hoistClass: v.picklist(['M3', 'M4', 'M5', 'M6', 'M7', 'M8']),
  designSpectrum: v.picklist(['L1', 'L2', 'L3', 'L4']),
  ratedLoadKg: positiveNumber,
  designLifeH: positiveNumber,
  baselines: v.pipe(v.array(baseline), v.minLength(1), v.maxLength(100)),
});

export const dutyWrite = v.object({ revision, duty });

const inspectionItem = v.object({
  label: defineText(1, 200),
  result: v.picklist(['pass', 'fail', 'na']),
});

const inspection = v.pipe(
  v.object({
    editId: recordId,
    createdAt: dateTime,
    date,
    type: v.picklist(['daily', 'frequent', 'periodic']),
    inspector: defineText(2, 4),
    items: v.pipe(v.array(inspectionItem), v.maxLength(100)),
    notes: defineText(0, 2000),
    nextDue: v.nullable(date),
  }),
  v.check(
    (content) => content.nextDue === null || content.nextDue >= content.date,
    'nextDue must not be before date',
  ),
);

export const inspectionWrite = v.object({ storeId: v.string(), revision, inspection });

export const parameterSetRename = v.object({ name });

export const parameterSetWrite = v.object({
  name,
  kind: v.picklist(['user', 'backup', 'commissioning']),
  driveModel: v.pipe(v.string(), v.nonEmpty()),
  firmware: v.nullable(v.string()),
  createdAt: dateTime,
  source: v.picklist(['drive', 'file']),
  sourceSerial: v.nullable(v.string()),
  values: v.pipe(
    v.array(v.object({ code: v.pipe(v.string(), v.nonEmpty()), value: number })),
    v.minLength(1),
    v.maxLength(20_000),
    v.check(
      (values) => new Set(values.map(({ code }) => code)).size === values.length,
      'Expected each code once',
    ),
  ),
});

export const settingsPatch = v.object({
  craneName: v.exactOptional(name),
  installDate: v.exactOptional(date),
  clock: v.exactOptional(dateTime),
  incompleteWrite: v.exactOptional(
    v.nullable(v.object({ setName: name, backupSetId: recordId, startedAt: dateTime })),
  ),
});

export const wifiSettings = v.object({
  ssid: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((ssid) => Buffer.byteLength(ssid) <= 32, 'Expected at most 32 bytes'),
  ),
  password: v.pipe(
    v.string(),
    v.regex(/^[ -~]{8,63}$/, 'Expected 8 to 63 printable ASCII characters'),
  ),
});

export const accessCodesWrite = v.pipe(
  v.object({
    operatorCode: v.exactOptional(accessCode),
    technicianCode: v.exactOptional(accessCode),
  }),
  v.check((codes) => Object.keys(codes).length > 0, 'Expected operatorCode or technicianCode'),
);

export const commissionRequest = v.object({
  craneName: name,
  wifi: wifiSettings,
  accessCodes: v.object({ operatorCode: accessCode, technicianCode: accessCode }),
  installDate: date,
  clock: dateTime,
  duty,
});
