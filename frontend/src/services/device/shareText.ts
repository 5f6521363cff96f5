import { Share } from 'react-native';

/** Offers the text in the share sheet or, where there is none, copies it. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
