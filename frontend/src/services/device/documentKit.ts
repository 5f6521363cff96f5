/** What the phone's and the browser's documents have in common. */
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import type { PrintAssets } from './documents.types';

export const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' };

export async function loadPrintAssets(
  toDataAddress: (asset: Asset, mimeType: string) => Promise<string>
): Promise<PrintAssets> {
  const [medium, bold] = await Promise.all([
    toDataAddress(Asset.fromModule(Manrope_500Medium), 'font/ttf'),
    toDataAddress(Asset.fromModule(Manrope_700Bold), 'font/ttf'),
  ]);
  return { medium, bold };
}

/**
 * Any type is offered, since mail and chat apps relabel a JSON file. Nothing is read or copied
 * yet, so a file that is too large can be refused at once.
 */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  return assets?.[0];
}
