import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { CodePad } from '../../components/CodePad';
import { useFormatter } from '../../components/FormatterContext';
import { Hero } from '../../components/Hero';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useInterval } from '../../services/queries/useInterval';
import { useServices } from '../../services/ServicesContext';
import { hasErrorCode } from '../../utils/appError';
import { describeError } from '../../utils/errorText';

const codeLength = 4;

interface CodeEntryProps {
  title: string;
  message: string;
  /** Resolves to the user's text when the code was valid but is of no use here. */
  submitCode(code: string): Promise<string | void>;
}

/** Counts down on the clock, so that time in the background counts too. */
function useLockout() {
  const { clock } = useServices().adapters;
  const [lockout, setLockout] = useState({ endAtMs: 0, remainingS: 0 });
  useInterval(
    () => setLockout({ ...lockout, remainingS: Math.ceil((lockout.endAtMs - clock.now()) / 1000) }),
    lockout.remainingS > 0 ? 1000 : null,
  );
  const startLockout = (durationS: number) =>
    setLockout({ endAtMs: clock.now() + durationS * 1000, remainingS: durationS });
  return { remainingS: lockout.remainingS, startLockout };
}

export function CodeEntry({ title, message, submitCode }: CodeEntryProps) {
  const { system } = useServices().adapters;
  const { formatCountdown } = useFormatter();
  const { remainingS, startLockout } = useLockout();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();

  async function handleChange(newCode: string) {
    system.playHaptic('keyPress');
    setCode(newCode);
    setErrorText(undefined);
    if (newCode.length < codeLength) return;
    try {
      setErrorText((await submitCode(newCode)) ?? undefined);
    } catch (error) {
      if (hasErrorCode(error, 'LOCKED_OUT')) startLockout(error.details.retryAfterS ?? 60);
      else setErrorText(describeError(error));
    }
    setCode('');
  }

  const isLockedOut = remainingS > 0;
  const lockoutText = `Too many wrong codes. Try again in ${formatCountdown(remainingS)}.`;
  return (
    <Screen>
      <Stack gap="xl" justify="center" isFlexible>
        {isShortWindow || isLargeText ? (
          <Hero size="regular" title={title} message={message} />
        ) : (
          <Hero icon={Lock} title={title} message={message} />
        )}
        <CodePad
          value={code}
          length={codeLength}
          error={isLockedOut ? lockoutText : errorText}
          disabled={isLockedOut || code.length === codeLength}
          onChange={(newCode) => void handleChange(newCode)}
        />
      </Stack>
    </Screen>
  );
}
