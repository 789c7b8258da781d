import BigNumber from 'bignumber.js';
import * as v from 'valibot';

import { writeCsv } from '../csv';
import { timestampSchema } from '../schemas';
import type { ParameterSet } from './parameterSet';
import { createFileError, formatName, formatVersion, labels } from './setFileFormat';
import { checkStructure, decodeText, readField, readTable } from './setFileTable';
import { checkLastValue, checkValueCount, readValues } from './setFileValues';

const maxDecimalCount = 20;

export type ParameterSetFile = Pick<
  ParameterSet,
  'driveModel' | 'firmware' | 'sourceSerial' | 'values'
> & { name: string | null; createdAt: string | null };

/** Throws `INVALID_FILE`, whose `fileProblem` names the line and the cause. */
export function parseParameterSetFile(bytes: Uint8Array): ParameterSetFile {
  const text = decodeText(bytes);
  const table = readTable(text);
  checkStructure(table);
  const readText = (label: string) => readField(table.preamble, label)?.text ?? null;
  const driveModel = readText(labels.driveModel);
  if (!driveModel) {
    const cause = `The drive model is missing. Add a “${labels.driveModel}” row above this line.`;
    throw createFileError(cause, table.header.lineNumber);
  }
  const values = readValues(table);
  checkValueCount(table, values.length);
  checkLastValue(text, table);
  const createdAt = readText(labels.createdAt);
  return {
    name: readText(labels.name),
    driveModel,
    // A spreadsheet treats a version such as 4.12 as a number, and may save it as 4,12.
    firmware: readText(labels.firmware)?.replace(/^(\d+),(\d+)$/, '$1.$2') ?? null,
    sourceSerial: readText(labels.sourceSerial),
    createdAt: v.is(timestampSchema, createdAt) ? createdAt : null,
    values,
  };
}

/** `definitions` fill the Name and Unit columns, which are for people. */
export function writeParameterSetFile(
  set: ParameterSet,
  definitions: readonly { code: string; name: string; unit: string; decimals: number }[],
): string {
  const definitionsByCode = new Map(definitions.map((definition) => [definition.code, definition]));
  const valueRows = set.values.map(({ code, value }) => {
    const { name = '', unit = '', decimals = 0 } = definitionsByCode.get(code) ?? {};
    const ownDecimals = Math.min(new BigNumber(value).decimalPlaces() ?? 0, maxDecimalCount);
    return [code, name, { value, decimals: Math.max(decimals, ownDecimals) }, unit];
  });
  return writeCsv([
    [labels.format, `${formatName} ${formatVersion}`],
    [labels.name, set.name],
    [labels.driveModel, set.driveModel],
    [labels.firmware, set.firmware],
    [labels.sourceSerial, set.sourceSerial],
    [labels.createdAt, set.createdAt.replace(/\.\d+/, '')],
    [labels.valueCount, set.values.length],
    [],
    ['Code', 'Name', 'Value', 'Unit'],
    ...valueRows,
  ]);
}
