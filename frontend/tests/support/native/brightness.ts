import { fakeNative } from './module';

/** The screen's brightness. `system` is what Android goes back to. */
export const backlight = { level: 0.4, system: 0.3, readable: true };

fakeNative('ExpoBrightness', {
  async getBrightnessAsync() {
    // With adaptive brightness, Android's side reads a hidden setting, with no default.
    if (!backlight.readable) throw new Error('SettingNotFoundException');
    return backlight.level;
  },
  setBrightnessAsync: async (level) => void (backlight.level = level),
  restoreSystemBrightnessAsync: async () =>
    void (backlight.level = backlight.system),
});
