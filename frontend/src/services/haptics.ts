import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { reported } from './error-reporter';

// Some phones have no motor.
const goOn = reported('Haptics', { expected: true });

export const feelTap = (): void =>
  void impactAsync(ImpactFeedbackStyle.Light).catch(goOn);

export const feelTick = (): void => void selectionAsync().catch(goOn);
