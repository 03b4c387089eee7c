/** `path` is a temporary local copy that the caller may delete. `name` is the original file name. */
export type DocumentSelection = { status: 'selected'; path: string; name: string } | { status: 'canceled' };

export interface DocumentPicker {
  /** Requests a ZIP file. Android providers may ignore the type filter, so the content needs validation. */
  selectArchive(): Promise<DocumentSelection>;
  /** Opens the system's save dialog. Returns `saved` only if the system confirms the copy. */
  saveFile(path: string, mimeType: string): Promise<'saved' | 'canceled'>;
}
