import type { Diagnostic } from '../lint/diagnostic';
import { normalizeWord } from '../text/normalizeWord';
import { acceptCorrection, dismissCorrection, undoResolution } from './correctionReview';
import {
  applyChange,
  applyReviewedChange,
  getReview,
  setReview,
  type EditorState,
} from './editorState';
import {
  listMarks,
  selectFollowingMark,
  selectMark,
  type CorrectionMark,
  type HintMark,
} from './marks';
import { replaceRange } from './textChange';

/** Stores the diagnostics that the learner has not ignored. */
export function setDiagnostics(state: EditorState, diagnostics: Diagnostic[]): EditorState {
  return {
    ...state,
    diagnostics: diagnostics.filter(
      (diagnostic) => !state.ignoredHintKeys.has(getHintKey(state, diagnostic)),
    ),
  };
}

export function replaceHint(state: EditorState, hint: HintMark, replacement: string): EditorState {
  const nextState = applyChange(state, replaceRange(state.draft.body, hint, replacement));
  return closeHint({ ...nextState, selection: state.selection }, hint);
}

/** Ignores every hint of the same rule about the same text. */
export function ignoreHint(state: EditorState, hint: HintMark): EditorState {
  return closeHint(addIgnoredHint(state, hint), hint);
}

export function acceptMark(state: EditorState, mark: CorrectionMark): EditorState {
  const reviewedChange = acceptCorrection(getReview(state), state.draft.body, mark);
  return selectFollowingMark(applyReviewedChange(state, reviewedChange), mark);
}

/** A dismissed word does not return as a spelling hint. */
export function dismissMark(state: EditorState, mark: CorrectionMark): EditorState {
  const nextState = setReview(state, dismissCorrection(getReview(state), mark));
  return selectFollowingMark(addIgnoredHint(nextState, { ...mark, ruleId: 'spelling' }), mark);
}

export function undoLastResolution(state: EditorState): EditorState {
  const resolution = state.resolutions.at(-1);
  if (!resolution) return state;
  const nextState = applyReviewedChange(
    state,
    undoResolution(getReview(state), state.draft.body, resolution),
  );
  return selectMark(
    nextState,
    listMarks(nextState).find((mark) => mark.id === resolution.correction.id),
  );
}

/** A learner who tapped one word returns to writing; one who opened the list moves on through it. */
function closeHint(state: EditorState, hint: HintMark): EditorState {
  return state.selection?.origin === 'button'
    ? selectFollowingMark(state, hint)
    : selectMark(state, undefined);
}

function addIgnoredHint(state: EditorState, hint: Omit<Diagnostic, 'message'>): EditorState {
  const ignoredHintKeys = new Set(state.ignoredHintKeys).add(getHintKey(state, hint));
  return setDiagnostics({ ...state, ignoredHintKeys }, state.diagnostics);
}

function getHintKey(
  { draft }: EditorState,
  { ruleId, startIndex, endIndex }: Omit<Diagnostic, 'message'>,
): string {
  return `${ruleId}:${normalizeWord(draft.body.slice(startIndex, endIndex))}`;
}
