import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// Some phones have no motor.
const ignore = () => undefined;

export const feelTap = (): void =>
  void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

export const feelTick = (): void => void selectionAsync().catch(ignore);
