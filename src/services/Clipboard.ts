export interface Clipboard {
  /** Returns an empty string when the clipboard holds no text or access is refused. */
  readText(): Promise<string>;
}
