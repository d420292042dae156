import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { reported, reportError } from '@/services/error-reporter';
import type { PhotoPick, PickedPhoto, Picker } from './device.types';
import { moveToShelf } from './shelf';

/** `MediaStore.getPickImagesMaxLimit()`. The file browser of older phones has none. */
const ANDROID_LIMIT = 100;
const PENDING_POLL_MS = 1_000;

/** After a call that never ended, Android's module cancels every other until the app restarts. */
let stuck = false;

const photoOf = ({
  uri,
  fileName,
}: Pick<ImagePickerAsset, 'uri' | 'fileName'>): PickedPhoto => ({
  name: fileName ?? Paths.basename(uri),
  keepAs: (file) => moveToShelf(uri, file),
});

function pickOf(assets: ImagePickerAsset[]): PhotoPick {
  const photos = assets.filter(({ uri }) => uri).map(photoOf);
  // plugins/patch-picker.js has iOS give a photo that it cannot download with no address.
  const names = assets
    .filter(({ uri }) => !uri)
    .map(({ fileName }) => fileName ?? '?');
  if (names.length) return { photos, shortfall: { cause: 'cloud', names } };
  return Platform.OS === 'android' && photos.length === ANDROID_LIMIT
    ? { photos, shortfall: { cause: 'limit', count: ANDROID_LIMIT } }
    : { photos };
}

async function pendingAssets(): Promise<ImagePickerAsset[] | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets : null;
}

/** What was chosen after Android destroyed the app behind its picker. It is given once. */
export async function takePendingPick(): Promise<PhotoPick | undefined> {
  const assets = await pendingAssets();
  return assets ? pickOf(assets) : undefined;
}

function pickerCopies(): (File | Directory)[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list() : [];
}

async function launch(): Promise<PhotoPick> {
  const older = new Set(pickerCopies().map(({ uri }) => uri));
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      // Any other choice encodes the photo again, and its hash is no longer the original's.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    if (stuck && !assets) return { photos: [], shortfall: { cause: 'stuck' } };
    return pickOf(assets ?? []);
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_FAILED_TO_READ_IMAGE')
      throw error;
    reportError(error, 'Picking photos', { expected: true });
    // Expo Go's picker is not patched. It stops at that photo, and leaves those before it in its folder.
    const photos = pickerCopies()
      .filter((copy): copy is File => !older.has(copy.uri))
      .sort((a, b) => a.creationTime! - b.creationTime!)
      .map(({ uri }) => photoOf({ uri }));
    return { photos, shortfall: { cause: 'stopped' } };
  }
}

export const pickPhotos: Picker = async (unwanted) => {
  // Nobody claimed these, so they may be another account's.
  for (const { uri } of (await pendingAssets().catch(
    reported('Picking photos'),
  )) ?? [])
    new File(uri).delete();

  let poll: ReturnType<typeof setInterval>;
  return new Promise<PhotoPick>((resolve, reject) => {
    launch().then(resolve, reject);
    // Android can destroy the screen and keep this code running. The call above then never ends.
    poll = setInterval(() => {
      if (unwanted.aborted) return resolve({ photos: [] });
      takePendingPick().then((pick) => {
        if (!pick) return;
        stuck = true;
        resolve(pick);
      }, reject);
    }, PENDING_POLL_MS);
  }).finally(() => clearInterval(poll));
};
