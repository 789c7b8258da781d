import { Notice } from '../../components/Notice';
import { useOpenCrane } from '../../redux/hooks';
import { incompleteWriteText } from '../../utils/parameterSets/incompleteWriteText';

/** Stands in for the header's banner, which this screen does not have. */
export function UnfinishedWriteNotice() {
  if (!useOpenCrane().incompleteWrite) return null;
  return <Notice tone="fault" text={incompleteWriteText} />;
}
