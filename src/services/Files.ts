export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` to the cache and opens the share sheet. */
  shareText(file: TextFile): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Returns null when the athlete cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that `shareText` wrote. */
  removeSharedFiles(): Promise<void>;
}
