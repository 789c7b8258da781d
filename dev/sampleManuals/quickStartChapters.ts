import { driveModels, type DriveModel } from '../simulator/data/driveModels';
import { lockOutStep } from '../simulator/data/faults/defineFault';
import { writeEntry, writeHeading, writeParagraph, writeSteps, writeWarning } from './manualBlocks';
import type { Chapter, ManualDocument } from './manualDocument';
import { writeParameters } from './referenceChapters';

function writeSafety(document: ManualDocument, driveModel: DriveModel) {
  const { ratedCurrentA, noLoadCurrentA, lineResistanceOhm } = driveModels[driveModel];
  writeParagraph(
    document,
    `This guide takes the ${driveModel} from its first power-up to its first lift. Only qualified people may install or adjust the drive.`,
  );
  writeWarning(document, `Before you open the cabinet: ${lockOutStep}`);
  writeWarning(document, 'The app cannot stop a hoist. Keep the emergency stop within reach.');
  writeHeading(document, 'Factory motor data');
  writeEntry(document, { code: 'E02-01', name: 'Rated current', value: `${ratedCurrentA} A` });
  writeEntry(document, { code: 'E02-03', name: 'No-load current', value: `${noLoadCurrentA} A` });
  writeEntry(document, { code: 'E02-05', name: 'Resistance', value: `${lineResistanceOhm} Ω` });
}

function writeConnection(document: ManualDocument) {
  writeHeading(document, 'Join the module');
  writeSteps(document, [
    'Download the manuals while the phone has internet. The module’s network has none.',
    'Power the drive, and stand on the floor where you can see the hook.',
    'Choose the network that starts with CRANE-, and enter the Wi-Fi password.',
    'Enter the four-digit technician code.',
  ]);
  document.y += 10;
  writeHeading(document, 'Set up a new module');
  writeSteps(document, [
    'Give the module its own network name and password.',
    'Enter the installation date.',
    'Enter the hoist class, the rated load and the design life from the hoist’s nameplate.',
    'Confirm. The phone joins the module again under its new name.',
  ]);
}

function writeFirstLift(document: ManualDocument) {
  writeWarning(document, 'Keep everyone out of the area under and around the hook.');
  writeSteps(document, [
    'Compare the motor data with the motor’s nameplate.',
    'Run the empty hook at the first speed. Check that Up raises it.',
    'Run slowly into the upper and the lower limit, and check that each one stops the hook.',
    'Raise the rated load just clear of the floor. Check that the brake holds it.',
    'Run through every speed, and watch the output current in the monitor.',
    'Read the drive into a parameter set, and keep that set as the commissioning record.',
  ]);
}

export function listQuickStartChapters(driveModel: DriveModel): Chapter[] {
  return [
    { title: 'Before you start', write: (document) => writeSafety(document, driveModel) },
    { title: 'Connect a phone', write: writeConnection },
    {
      title: 'Quick settings',
      write: (document) =>
        writeParameters(document, driveModel, ({ quickSettingGroup }) => quickSettingGroup),
    },
    { title: 'The first lift', write: writeFirstLift },
  ];
}
