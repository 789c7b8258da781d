import { useIsFocused } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import type { DisplayedChange } from '../../components/ParameterChangeList';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { SafetyConfirmSheet } from '../../components/SafetyConfirmSheet';
import { SaveSheet } from '../../components/SaveSheet';
import { Screen } from '../../components/Screen';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useKeypad } from '../../services/queries/keypad';
import { useDriveStatus } from '../../services/queries/liveSignals';
import { useServices } from '../../services/ServicesContext';
import type { KeypadKey, PendingWrite } from '../../utils/drive/keypad';
import { describeError, errorTexts } from '../../utils/errorText';
import { DisplayPanel } from './DisplayPanel';
import { KeyGrid } from './KeyGrid';

const storingState = { phase: 'saving', finishedCount: 0, totalCount: 1 } as const;

function convertToChange({ oldValue, newValue, ...parameter }: PendingWrite): DisplayedChange {
  return { parameter: { ...parameter, value: oldValue }, newValue };
}

export function KeypadScreen({ navigation }: ScreenProps<'Keypad'>) {
  const crane = useOpenCrane();
  const { system } = useServices().adapters;
  const isLive = useDriveStatus() !== null;
  const isShortWindow = useIsShortWindow();
  const { keypad, display, readError, keyError, confirmation, isStoring, saveState, closeSummary } =
    useKeypad(crane.serial, useIsFocused());

  function pressKey(key: KeypadKey) {
    system.playHaptic('keyPress');
    keypad?.pressKey(key);
  }

  function renderNotice() {
    if (!keypad) return <Notice text="The keypad needs a connection." />;
    if (!isLive) return <Notice tone="alarm" text={errorTexts.READINGS_STALE} />;
    if (readError) {
      return (
        <Notice tone="alarm" title="Could not read the display" text={describeError(readError)} />
      );
    }
    if (!display) return <Notice text="Reading the display…" />;
    // An operator can browse, so the role matters only once there is a value to store.
    if (display.pendingWrite && !crane.canWrite) {
      return <ReadOnlyNotice onUnlock={() => navigation.navigate('Unlock')} />;
    }
    return keyError ? <Notice tone="fault" text={describeError(keyError)} /> : null;
  }

  const notice = renderNotice();
  // A short screen has room for the keys and only one of the two texts.
  const hasFootnote = !notice || !isShortWindow;

  return (
    <Screen>
      <Card>
        <DisplayPanel display={isLive ? display : null} />
        {hasFootnote && <Footnote text="The keypad cannot move the hoist" />}
      </Card>
      {notice}
      <KeyGrid disabled={!isLive || !display} onPress={pressKey} />
      <SafetyConfirmSheet
        crane={crane}
        changes={confirmation && [convertToChange(confirmation.write)]}
        isConfirmDisabled={!isLive}
        onConfirm={() => keypad?.confirmStore()}
        onCancel={() => keypad?.cancelStore()}
      />
      <SaveSheet
        craneName={crane.craneName}
        state={saveState ?? (isStoring ? storingState : null)}
        onClose={closeSummary}
      />
    </Screen>
  );
}
