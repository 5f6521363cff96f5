import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { paper } from '../../styles/paper';
import { loadPrintAssets, MIME_TYPES, pickDocument } from './documentKit';
import type { Documents } from './documents.types';

const outgoingFolder = () => new Directory(Paths.cache, 'outgoing');

function eraseCopies() {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
}

/**
 * On Android the receiving app may read a file after the share sheet has closed, so each file
 * stays until the next one takes its place.
 */
function outgoing(name: string, format: keyof typeof MIME_TYPES) {
  eraseCopies();
  outgoingFolder().create();
  const file = new File(outgoingFolder(), `${name}.${format}`);
  return { file, share: () => shareAsync(file.uri, { mimeType: MIME_TYPES[format] }) };
}

export const documents: Documents = {
  eraseCopies,

  printAssets: () =>
    loadPrintAssets(async (asset, mimeType) => {
      const { localUri, uri } = await asset.downloadAsync();
      return `data:${mimeType};base64,${await new File(localUri ?? uri).base64()}`;
    }),

  async sharePdf(name, html) {
    const { width, height, margin } = paper;
    // Android takes its margins from the page's style, and iOS from here.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { file, share } = outgoing(name, 'pdf');
    const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    await new File(printed.uri).move(file);
    await share();
  },

  createFile(name, format) {
    const { file, share } = outgoing(name, format);
    // As bytes, so that no conversion to a native string can drop a byte order mark.
    return { share, append: text => file.write(new TextEncoder().encode(text), { append: true }) };
  },

  async pickFile() {
    const picked = await pickDocument();
    if (!picked) return null;
    const file = new File(picked.uri);
    return {
      // On Android the address ends in a document's id, not in its name.
      name: picked.name,
      size: file.size,
      arrayBuffer: () => file.arrayBuffer(),
      stream: () => file.stream(),
    };
  },
};
