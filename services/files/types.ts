export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads the whole file as UTF-8, so check `byteCount` first. */
  readText(): Promise<string>;
}

export interface Files {
  /** Resolves with `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers `text` to the share sheet as a file named `fileName`. */
  shareText(file: { fileName: string; text: string; mimeType: string }): Promise<void>;
  /** Offers a local file to the share sheet. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  /** Deletes the device's copies of the shared text files and printed PDFs. */
  removeExportFiles(): Promise<void>;
}
