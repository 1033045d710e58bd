import type { CallableRequest, CallableResponse } from '../callables';
import type { Essay } from '../essay';
import { MAX_DRAFT_LENGTH, MAX_PROMPT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import type { Diagnostic } from '../lint/diagnostic';
import { shiftRange } from './anchoring';
import {
  remapReview,
  type CorrectionReview,
  type Resolution,
  type ReviewedChange,
} from './correctionReview';
import { compareTexts, getWordCountDelta, type TextChange } from './textChange';

export const MAX_FIELD_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  promptText: MAX_PROMPT_LENGTH,
  body: MAX_DRAFT_LENGTH,
};
export type DraftField = keyof typeof MAX_FIELD_LENGTHS;

const PARAGRAPH_BREAK = '\n\n';

export interface EditorState {
  draft: Essay;
  diagnostics: Diagnostic[];
  ignoredHintKeys: ReadonlySet<string>;
  resolutions: Resolution[];
  /** The mark whose panel is open, and whether a tap in the text or a button selected it. */
  selection?: { markId: string; origin: 'text' | 'button' };
  /** The index in the body of the latest edit's end, caret position or selected mark. */
  focusIndex: number;
  /** The field whose latest edit was refused for its length. */
  refusedField?: DraftField;
  refusedBodyEditCount: number;
  /** The title that the latest generated prompt supplied, which the next one may replace. */
  generatedTitle?: string;
}

export type GeneratedPrompt = Pick<
  CallableResponse<'generatePrompt'>,
  'title' | 'promptText' | 'sourceMaterial'
> &
  CallableRequest<'generatePrompt'>;

export function createEditorState(draft: Essay): EditorState {
  return {
    draft,
    diagnostics: [],
    ignoredHintKeys: new Set(),
    resolutions: [],
    focusIndex: 0,
    refusedBodyEditCount: 0,
  };
}

export function updateDraft(state: EditorState, changes: Partial<Essay>): EditorState {
  return { ...state, draft: { ...state.draft, ...changes }, refusedField: undefined };
}

export function editField(
  state: EditorState,
  field: 'title' | 'promptText',
  text: string,
): EditorState {
  if (text.length > MAX_FIELD_LENGTHS[field]) return { ...state, refusedField: field };
  return updateDraft(state, { [field]: text });
}

export function editBody(state: EditorState, body: string): EditorState {
  return applyChange(state, compareTexts(state.draft.body, body));
}

export function applyChange(state: EditorState, change: TextChange): EditorState {
  return applyReviewedChange(state, { change, review: remapReview(getReview(state), change) });
}

export function applyReviewedChange(
  state: EditorState,
  { change, review }: ReviewedChange,
): EditorState {
  if (change.text.length > MAX_FIELD_LENGTHS.body) {
    return { ...state, refusedField: 'body', refusedBodyEditCount: state.refusedBodyEditCount + 1 };
  }
  const wordCount = state.draft.wordCount + getWordCountDelta(change);
  return {
    ...updateDraft(setReview(state, review), { body: change.text, wordCount }),
    diagnostics: state.diagnostics.flatMap((diagnostic) => shiftRange(diagnostic, change) ?? []),
    selection: undefined,
    focusIndex: Math.max(change.prefixLength, change.text.length - change.suffixLength),
  };
}

export function getReview({ draft, resolutions }: EditorState): CorrectionReview {
  return { openCorrections: draft.revision?.openCorrections ?? [], resolutions };
}

export function setReview(
  state: EditorState,
  { openCorrections, resolutions }: CorrectionReview,
): EditorState {
  const { revision } = state.draft;
  if (!revision) return state;
  return { ...updateDraft(state, { revision: { ...revision, openCorrections } }), resolutions };
}

/** The longest text that `appendScannedText` accepts. */
export function getRemainingLength({ body }: Essay): number {
  return Math.max(0, MAX_DRAFT_LENGTH - body.length - PARAGRAPH_BREAK.length);
}

export function appendScannedText(state: EditorState, scannedText: string): EditorState {
  const body = state.draft.body.trimEnd();
  const hasTypedText = body !== '' && state.draft.source !== 'ocr';
  const nextState = editBody(
    state,
    body === '' ? scannedText : body + PARAGRAPH_BREAK + scannedText,
  );
  return nextState.refusedField
    ? nextState
    : updateDraft(nextState, { source: hasTypedText ? 'mixed' : 'ocr' });
}

/** A title that the learner wrote is kept. */
export function applyGeneratedPrompt(state: EditorState, prompt: GeneratedPrompt): EditorState {
  const { mode, promptText, sourceMaterial } = prompt;
  const hasOwnTitle = state.draft.title.trim() !== '' && state.draft.title !== state.generatedTitle;
  const title = hasOwnTitle ? state.draft.title : prompt.title;
  return {
    ...updateDraft(state, { title, mode, promptText, sourceMaterial }),
    generatedTitle: prompt.title,
  };
}
