export interface PickedPdf {
  uri: string;
  fileName: string;
  /** `null` when the file's provider does not report a size. */
  bytes: number | null;
}

/** The system pickers, which need no permission. Each URI names a temporary copy. */
export interface FilePicker {
  /** Resolves to an empty array on cancel. */
  pickImages(selectionLimit: number): Promise<string[]>;
  /** Resolves to `null` on cancel. */
  pickPdf(): Promise<PickedPdf | null>;
}
