export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** The system share sheet. Both methods also resolve when the user cancels. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}
