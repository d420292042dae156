import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS tells ahead of the move, Android only after it.
const OPEN_AFTER = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
} as const;

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const names = Object.keys(OPEN_AFTER) as (keyof typeof OPEN_AFTER)[];
    const listeners = names.map((name) =>
      Keyboard.addListener(name, (event) => {
        if (event) Keyboard.scheduleLayoutAnimation(event);
        setOpen(OPEN_AFTER[name]);
      }),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
