import { getDocumentAsync } from 'expo-document-picker';

import type { FileSharing } from '@/adapters/fileSharing';

/** A download stands in for the share sheet, and the browser's file chooser for the document picker. */
export const previewFileSharing: FileSharing = {
  async shareFile({ name, mimeType, chunks }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
