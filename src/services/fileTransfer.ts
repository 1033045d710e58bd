export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** Moves one JSON file into or out of the app. */
export interface FileTransfer {
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves with undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
}
