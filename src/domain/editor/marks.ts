import sortBy from 'lodash/sortBy';

import type { Correction } from '../correction';
import type { Diagnostic } from '../lint/diagnostic';
import type { TextRange } from '../text/textRange';
import { splitsWord } from './anchoring';
import { getReview, type EditorState } from './editorState';

/** Android styles at most 255 spans reliably, and each mark needs about a dozen. */
export const MAX_HIGHLIGHTED_MARKS = 20;

export type CorrectionMark = Correction & { kind: 'correction' };
export type HintMark = Diagnostic & { kind: 'hint'; id: string };
export type Mark = CorrectionMark | HintMark;

/** The corrections in text order, then the hints that overlap none of them. */
export function listMarks(state: EditorState): Mark[] {
  const isAnchored = (range: TextRange): boolean => !splitsWord(range, state.draft.body);
  const corrections = getReview(state).openCorrections.filter(isAnchored);
  const diagnostics = state.diagnostics
    .filter(isAnchored)
    .filter(({ startIndex, endIndex }) =>
      corrections.every(
        (correction) => correction.endIndex <= startIndex || endIndex <= correction.startIndex,
      ),
    );
  return [
    ...corrections.map((correction): Mark => ({ ...correction, kind: 'correction' })),
    ...diagnostics.map((diagnostic): Mark => ({
      ...diagnostic,
      kind: 'hint',
      id: `${diagnostic.ruleId}:${diagnostic.startIndex}`,
    })),
  ];
}

export function listMarksOfKind(state: EditorState, kind: Mark['kind']): Mark[] {
  return listMarks(state).filter((mark) => mark.kind === kind);
}

/** Counts the corrections, or the hints when no correction is open. */
export function summariseMarks(state: EditorState): { kind?: Mark['kind']; markCount: number } {
  const marks = listMarks(state);
  const kind = marks[0]?.kind;
  return { kind, markCount: marks.filter((mark) => mark.kind === kind).length };
}

/** The marks nearest to `focusIndex`. */
export function listHighlightedMarks(state: EditorState): Mark[] {
  return sortBy(listMarks(state), (mark) => Math.abs(mark.startIndex - state.focusIndex)).slice(
    0,
    MAX_HIGHLIGHTED_MARKS,
  );
}

export function findSelectedMark(state: EditorState): Mark | undefined {
  const { selection } = state;
  return selection && listMarks(state).find((mark) => mark.id === selection.markId);
}

/** Pass undefined to close the panel. */
export function selectMark(state: EditorState, mark: Mark | undefined): EditorState {
  if (!mark) return { ...state, selection: undefined };
  return {
    ...state,
    selection: { markId: mark.id, origin: 'button' },
    focusIndex: mark.startIndex,
  };
}

/** Selects the shortest mark at `caretIndex`, which is the one drawn there. */
export function selectMarkAtCaret(state: EditorState, caretIndex: number): EditorState {
  const [mark] = sortBy(
    listMarks(state).filter(
      ({ startIndex, endIndex }) => startIndex <= caretIndex && caretIndex <= endIndex,
    ),
    ({ startIndex, endIndex }) => endIndex - startIndex,
  );
  return {
    ...state,
    selection: mark && { markId: mark.id, origin: 'text' },
    focusIndex: caretIndex,
  };
}

/** Selects the mark that takes the position of `closedMark`, wrapping round to the first. */
export function selectFollowingMark(state: EditorState, closedMark: Mark): EditorState {
  const marks = listMarksOfKind(state, closedMark.kind);
  return selectMark(
    state,
    marks.find((mark) => mark.startIndex >= closedMark.startIndex) ?? marks[0],
  );
}
