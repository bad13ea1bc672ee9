import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing, OutgoingFile, PickedFile } from '../fileSharing';

const directory = new Directory(Paths.cache, 'shared-files');

/** On Android the receiving app may read a file after the sheet closes, so it stays until the next launch or share. */
function deleteSharedFiles(): void {
  if (directory.exists) directory.delete();
}

async function shareFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  deleteSharedFiles();
  directory.create();

  const file = new File(directory, name);
  file.create();
  for (const chunk of chunks) file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(): Promise<PickedFile | null> {
  // There is no type filter, because Android's document providers report varying MIME types for a JSON file.
  // The cache copy is off, because it would copy a file of any size before the caller can refuse it.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readText: () => file.text() };
}

export function createDeviceFileSharing(): FileSharing {
  deleteSharedFiles();
  return { shareFile, pickFile };
}
