import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PickedPhoto } from './device.types';
import { moveToShelf } from './shelf';

export async function pickPhotos(): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    // Any other choice encodes the photo again, and its hash is no longer the original's.
    quality: 1,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    keepAs: (file) => moveToShelf(uri, file),
  }));
}
