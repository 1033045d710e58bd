import { buildEssay } from '../../../test/fixtures/records';
import {
  appendScannedText,
  applyGeneratedPrompt,
  createEditorState,
  editBody,
  editField,
  getRemainingLength,
} from './editorState';

const PROMPT = { mode: 'gre', title: 'Homework', promptText: 'Is homework useful?' };

const startEditing = (overrides) => createEditorState(buildEssay(overrides));

it.each([
  ['title', 201],
  ['promptText', 3001],
])('refuses a %s of %d characters and keeps the previous one', (field, length) => {
  const state = editField(startEditing({ [field]: 'Buses' }), field, 'a'.repeat(length));

  expect(state).toMatchObject({ refusedField: field, draft: { [field]: 'Buses' } });
});

it('refuses a body of 100,001 characters and keeps the previous one', () => {
  const state = editBody(startEditing({ body: 'Buses' }), 'a'.repeat(100_001));

  expect(state).toMatchObject({ refusedField: 'body', draft: { body: 'Buses', wordCount: 1 } });
});

it.each([
  [{ body: ' \n' }, { body: 'Page two.', source: 'ocr' }],
  [{ body: 'Typed.\n' }, { body: 'Typed.\n\nPage two.', source: 'mixed' }],
  [
    { body: 'Page one.', source: 'ocr' },
    { body: 'Page one.\n\nPage two.', source: 'ocr' },
  ],
])('appends scanned text to %j', (draft, expected) => {
  expect(appendScannedText(startEditing(draft), 'Page two.').draft).toMatchObject(expected);
});

it('accepts scanned text of exactly the remaining length', () => {
  const state = startEditing({ body: 'Typed.' });

  const { draft } = appendScannedText(state, 'a'.repeat(getRemainingLength(state.draft)));

  expect(draft.body).toHaveLength(100_000);
});

it("keeps the learner's title when a prompt is used", () => {
  expect(applyGeneratedPrompt(startEditing({ title: 'Mine' }), PROMPT).draft).toMatchObject({
    title: 'Mine',
    mode: 'gre',
    promptText: 'Is homework useful?',
  });
});

it('replaces the title of an earlier prompt', () => {
  const state = applyGeneratedPrompt(startEditing({ title: '' }), PROMPT);

  expect(applyGeneratedPrompt(state, { ...PROMPT, title: 'Exams' }).draft.title).toBe('Exams');
});
