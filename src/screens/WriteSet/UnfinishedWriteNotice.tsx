import { Notice } from '../../components/Notice';
import { useOpenCrane } from '../../redux/hooks';

/** Stands in for the header's banner, which this screen does not have. */
export function UnfinishedWriteNotice() {
  if (!useOpenCrane().incompleteWrite) return null;
  return (
    <Notice tone="fault" text="A parameter write has not finished. Do not operate the hoist." />
  );
}
