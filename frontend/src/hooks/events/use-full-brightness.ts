import { useFocusEffect } from '@react-navigation/native';
import * as Brightness from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { reported } from '@/services/error-reporter';

let original: number | undefined;
let turn = Promise.resolve();

// On Android the app's window overrides the level. Reading it can throw, and setting it back would keep overriding.
const overrides = () => Platform.OS === 'android';

async function raise(): Promise<void> {
  if (!overrides()) original ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (overrides()) await Brightness.restoreSystemBrightnessAsync();
  else if (original !== undefined)
    await Brightness.setBrightnessAsync(original);
  original = undefined;
}

/** In order, so that a quick close cannot overtake the opening. The code still scans if one fails. */
function inTurn(step: () => Promise<void>): void {
  turn = turn
    .then(step)
    .catch(reported('Setting the brightness', { expected: true }));
}

function holdBrightness(): () => void {
  inTurn(raise);
  const watch = AppState.addEventListener('change', (state) =>
    inTurn(state === 'active' ? raise : restore),
  );
  return () => {
    watch.remove();
    inTurn(restore);
  };
}

/** Full brightness, with no dimming, while the screen is in front and the app is active. */
export function useFullBrightness(): void {
  useKeepAwake();
  useFocusEffect(holdBrightness);
}
