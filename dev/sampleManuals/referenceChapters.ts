import { lightColors } from '../../src/components/theme/colors';
import { formatQuantity } from '../../src/utils/format/measurementFormat';
import type { Schemas } from '../simulator/contract';
import type { DriveModel } from '../simulator/data/driveModels';
import { faultCatalog } from '../simulator/data/faultCatalog';
import { createParameterTable, type ParameterDefinition } from '../simulator/data/parameterTable';
import { signalDefinitions } from '../simulator/data/signalDefinitions';
import { writeEntry, writeHeading, writeParagraph } from './manualBlocks';
import type { Chapter, ManualDocument } from './manualDocument';

function formatValue({ options, unit, decimals }: ParameterDefinition, value: number): string {
  const option = options?.find((candidate) => candidate.value === value);
  return option?.label ?? formatQuantity(value, unit, decimals).text;
}

function describeParameter(parameter: ParameterDefinition): string {
  const { description, options, min, max } = parameter;
  const range = options
    ? `Options: ${options.map(({ value, label }) => `${value} = ${label}`).join(', ')}.`
    : `Range: ${formatValue(parameter, min)} to ${formatValue(parameter, max)}.`;
  return `${description}\n${range}${parameter.isSafetyRelevant ? ' Safety relevant.' : ''}`;
}

/** Leaves out the parameters for which `getGroup` returns null. */
export function writeParameters(
  document: ManualDocument,
  driveModel: DriveModel,
  getGroup: (parameter: ParameterDefinition) => string | null,
): void {
  const parameters = createParameterTable(driveModel);
  for (const group of new Set(parameters.map(getGroup))) {
    if (group === null) continue;
    writeHeading(document, group);
    for (const parameter of parameters.filter((candidate) => getGroup(candidate) === group)) {
      const value = formatValue(parameter, parameter.default);
      writeEntry(document, { ...parameter, value, description: describeParameter(parameter) });
    }
  }
}

function writeFaults(document: ManualDocument, kind: Schemas['FaultKind']) {
  for (const fault of faultCatalog.filter((candidate) => candidate.kind === kind)) {
    const steps = fault.steps.map(({ text }) => text);
    writeEntry(document, { ...fault, value: '', steps, codeColor: lightColors[kind] });
  }
}

export function listReferenceChapters(driveModel: DriveModel): Chapter[] {
  return [
    {
      title: 'Parameters',
      write(document) {
        writeParagraph(document, 'The factory value is to the right of each name.');
        writeParameters(document, driveModel, ({ group }) => group);
      },
    },
    {
      title: 'Faults',
      write(document) {
        writeParagraph(document, 'A fault stops the hoist. Remove its cause before you reset it.');
        writeFaults(document, 'fault');
      },
    },
    {
      title: 'Alarms',
      write(document) {
        writeParagraph(document, 'An alarm clears by itself once its cause has gone.');
        writeFaults(document, 'alarm');
      },
    },
    {
      title: 'Monitor signals',
      write(document) {
        for (const { name, unit, bitLabels } of signalDefinitions) {
          writeEntry(document, { code: '', name, value: unit, description: bitLabels?.join(', ') });
        }
      },
    },
  ];
}
