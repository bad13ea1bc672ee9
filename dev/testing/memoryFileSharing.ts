import type { FileSharing, PickedFile } from '@/adapters/fileSharing';

export function buildPickedFile(text: string, name = 'backup.json'): PickedFile {
  return { name, byteCount: Buffer.byteLength(text), readText: async () => text };
}

/** The picker returns the file that was shared last, or `initialFile` before that. */
export function createMemoryFileSharing(initialFile: PickedFile | null = null): FileSharing {
  let currentFile = initialFile;
  return {
    shareFile: async ({ name, chunks }) => {
      currentFile = buildPickedFile(Buffer.concat(chunks).toString(), name);
    },
    pickFile: async () => currentFile,
  };
}
