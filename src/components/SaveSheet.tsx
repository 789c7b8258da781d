import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';

import { formatCount } from '../utils/format/numberFormat';
import type { SaveState, SaveSummary } from '../utils/parameters/parameterChange';
import { Button } from './Button';
import { Hero, type HeroProps } from './Hero';
import { Notice } from './Notice';
import { ParameterChangeList } from './ParameterChangeList';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { WriteResultList } from './WriteResultList';

interface SaveSheetProps {
  craneName: string;
  /** Null hides the sheet. */
  state: SaveState | null;
  onClose(): void;
}

function describeSummary({ results, sideEffects }: SaveSummary, craneName: string): HeroProps {
  const verifiedCount = results.filter(({ outcome }) => outcome === 'verified').length;
  if (verifiedCount === results.length) {
    const title = `${formatCount(verifiedCount, 'change')} saved`;
    const message = `Read back from ${craneName}.`;
    return sideEffects?.length === 0
      ? { icon: CircleCheck, tone: 'run', title, message }
      : { icon: TriangleAlert, tone: 'alarm', title, message };
  }
  const isUncertain = results.some(({ outcome }) => ['mismatch', 'unconfirmed'].includes(outcome));
  const savedTitle =
    verifiedCount === 0
      ? 'Nothing was saved'
      : `${verifiedCount} of ${results.length} changes saved`;
  const title = isUncertain ? 'Check the drive’s values' : savedTitle;
  return { icon: TriangleAlert, tone: 'alarm', title, message: craneName };
}

function SideEffects({ sideEffects }: Pick<SaveSummary, 'sideEffects'>) {
  if (!sideEffects) {
    return (
      <Notice
        tone="alarm"
        text="The drive could not be read afterwards, so other parameters may have changed too."
      />
    );
  }
  return (
    <ParameterChangeList
      title="Also changed on the drive"
      changes={sideEffects}
      footnote="You did not enter these values. One parameter can change another."
    />
  );
}

/** The progress of a save, which cannot be dismissed, and then its summary. */
export function SaveSheet({ craneName, state, onClose }: SaveSheetProps) {
  if (!state) return null;
  if (state.phase === 'saving') {
    return (
      <Sheet isVisible title="Saving" hasHeader={false} onClose={() => undefined}>
        <Hero icon={Upload} size="regular" title="Saving…" message={craneName} />
        <ProgressBar label="Values written" fraction={state.finishedCount / state.totalCount} />
      </Sheet>
    );
  }

  const heroProps = describeSummary(state, craneName);
  return (
    <Sheet
      isVisible
      title={heroProps.title}
      hasHeader={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Hero {...heroProps} size="regular" />
      <SideEffects sideEffects={state.sideEffects} />
      <WriteResultList results={state.results} />
    </Sheet>
  );
}
