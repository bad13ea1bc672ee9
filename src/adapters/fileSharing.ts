export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The content in order. It is split so that no single call copies a large file. */
  chunks: Uint8Array<ArrayBuffer>[];
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

/** Exchanges files with other apps. */
export interface FileSharing {
  /** Opens the share sheet and resolves when it closes. It does not report whether the user saved the file. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the document picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
