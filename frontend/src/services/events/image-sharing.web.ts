import type { View } from 'react-native';

/** A browser saves the image. Its renderer is large, so it is loaded only now. */
export async function shareAsImage(view: View, title: string): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const href = await captureRef(view, { format: 'png', result: 'data-uri' });
  Object.assign(document.createElement('a'), {
    href,
    download: `${title}.png`,
  }).click();
}
