import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { Essay } from '../../../src/domain/essay';
import { readAllEssays } from '../../../src/storage/essayRecords';
import { getUserScope } from '../../../src/storage/keys';
import { buildEssay, USER_ID } from '../../fixtures/records';
import type { AccountOptions } from './account';
import { renderApp } from './renderApp';

export const ANALYSE_LABEL = 'Analyse · 1 credit';

export async function openEditor(options: Parameters<typeof renderApp>[0] = {}) {
  await renderApp({ route: 'Editor', ...options });
  await screen.findByLabelText('Essay');
}

/** Stores a draft and opens it in the Editor. */
export function openEssay(overrides: Partial<Essay> = {}, options: AccountOptions = {}) {
  const essay = buildEssay(overrides);
  return openEditor({ essays: [essay], params: { essayId: essay.id }, ...options });
}

export function setBody(body: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Essay'), body);
}

export function moveCaret(caretIndex: number) {
  const nativeEvent = { selection: { start: caretIndex, end: caretIndex } };
  return fireEventAsync(screen.getByLabelText('Essay'), 'selectionChange', { nativeEvent });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Reads the stored essays once pending writes have finished. */
export async function readEssays() {
  await advanceTime(0);
  return readAllEssays(getUserScope(USER_ID));
}
