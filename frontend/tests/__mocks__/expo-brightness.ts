/** The screen's brightness. `system` is what Android goes back to. */
export const backlight = { level: 0.4, system: 0.3 };

export const getBrightnessAsync = async () => backlight.level;
export const setBrightnessAsync = async (level) =>
  void (backlight.level = level);
export const restoreSystemBrightnessAsync = () =>
  setBrightnessAsync(backlight.system);
