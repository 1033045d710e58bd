export type StorageProblem = 'read-failed' | 'write-failed';

/** Thrown after the problem has been reported to the listener, which shows it to the user. */
export class StorageWriteError extends Error {}

let problemListener: ((problem: StorageProblem) => void) | undefined;

export function setStorageProblemListener(listener: (problem: StorageProblem) => void): void {
  problemListener = listener;
}

export function reportStorageProblem(problem: StorageProblem): void {
  problemListener?.(problem);
}
