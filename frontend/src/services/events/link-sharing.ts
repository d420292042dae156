import { Share } from 'react-native';

export async function shareLink(
  title: string,
  url: string,
): Promise<'shared' | 'copied'> {
  // Android ignores Share's `url`, and both systems find a link in `message`.
  await Share.share({ title, message: url });
  return 'shared';
}
