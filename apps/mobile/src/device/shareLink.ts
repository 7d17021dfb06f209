import { Share } from 'react-native';

/** Opens the phone's share sheet, which can also copy. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: url });
  return 'shared';
}
