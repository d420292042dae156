// The native half of expo-image-picker, after its MediaHandler.swift and ImagePickerModule.kt.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { phone, toCache } from './upload-phone';

/** One photo after the other, as both platforms do. */
function handOver(photos, keepsBytes = true) {
  const assets = Object.entries<Buffer>(photos).map(([fileName, bytes]) => {
    if (!phone.onlyInCloud.includes(fileName)) {
      const change = Buffer.from(keepsBytes ? '' : randomUUID());
      return {
        fileName,
        uri: toCache('ImagePicker', Buffer.concat([bytes, change])),
      };
    }
    if (phone.pickerIsPatched) return { fileName, uri: '' };
    throw Object.assign(new Error('Failed to read picked image'), {
      code: 'ERR_FAILED_TO_READ_IMAGE',
    });
  });
  return { canceled: !assets.length, assets: assets.length ? assets : null };
}

export default {
  async launchImageLibraryAsync({ quality, preferredAssetRepresentationMode }) {
    await phone.whilePicking();
    const limit = Platform.OS === 'android' ? 100 : undefined;
    return handOver(
      Object.fromEntries(Object.entries(phone.library).slice(0, limit)),
      quality === 1 && preferredAssetRepresentationMode === 'current',
    );
  },

  get getPendingResultAsync() {
    if (Platform.OS !== 'android') return undefined;
    return async () => {
      const photos = phone.pendingPick;
      phone.pendingPick = undefined;
      return photos ? handOver(photos) : null;
    };
  },
};
