import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareAsImage(view: View, title: string): Promise<void> {
  const file = await captureRef(view, { format: 'png' });
  // iOS gives a bare path, and expo-sharing wants an address.
  await shareAsync(file.startsWith('/') ? `file://${file}` : file, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: title,
  });
}
