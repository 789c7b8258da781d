import { Notice } from '../../components/Notice';
import { useParameters } from '../../services/queries/parameters';
import { areAllAtDefault } from '../../utils/parameters/parameter';

/** The wizard saves the drive's values as the commissioning set, which reports compare against. */
export function FactoryDefaultsNotice({ moduleSerial }: { moduleSerial: string }) {
  const { reading, isCurrent } = useParameters(moduleSerial);
  if (!isCurrent || !reading || !areAllAtDefault(reading.parameters)) return null;

  return (
    <Notice
      tone="accent"
      title="Drive at factory defaults"
      text="If it replaces another drive, tap “Set up later” below and write the old drive’s parameter set first."
    />
  );
}
