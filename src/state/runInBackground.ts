import { CallError } from '../firebase/callError';
import { StorageWriteError } from '../storage/storageProblems';

/**
 * For work that no screen waits on. A failed call is repeated at the next synchronisation, and a
 * failed write is already shown in the storage banner. Any other error is a defect, and is logged.
 */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!(error instanceof CallError || error instanceof StorageWriteError)) console.error(error);
  });
}
