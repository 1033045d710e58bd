import { create } from 'zustand';

import { setStorageProblemListener, type StorageProblem } from '../storage/storageProblems';

export const useStorageProblemStore = create<{ problem?: StorageProblem }>(() => ({}));

export function watchStorageProblems(): void {
  setStorageProblemListener((problem) => useStorageProblemStore.setState({ problem }));
}

export function dismissStorageProblem(): void {
  useStorageProblemStore.setState({ problem: undefined });
}
