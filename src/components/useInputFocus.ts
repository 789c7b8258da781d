import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks an input's focus, and still calls the caller's own handlers. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers) {
  const [isFocused, setIsFocused] = useState(false);
  const focusHandlers: FocusHandlers = {
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, focusHandlers };
}
