import fc from 'fast-check';

import { buildEssay } from '../../../test/fixtures/records';
import { applyEdit, editArbitrary } from '../../../test/fixtures/textEdits';
import { createEditorState, editBody } from './editorState';
import {
  acceptMark,
  dismissMark,
  ignoreHint,
  replaceHint,
  setDiagnostics,
  undoLastResolution,
} from './markActions';
import {
  findSelectedMark,
  listHighlightedMarks,
  listMarks,
  selectMark,
  selectMarkAtCaret,
} from './marks';

const BODY = 'The price are very high, so government must act.';
const FIXES = { are: 'is', very: '', government: 'the government' };

function startRevision(fixes = FIXES, body = BODY) {
  const openCorrections = Object.entries(fixes).map(([original, fix]) => {
    const startIndex = body.indexOf(original);
    return {
      id: original,
      type: 'grammar',
      original,
      fix,
      startIndex,
      endIndex: startIndex + original.length,
    };
  });
  return createEditorState(buildEssay({ body, revision: { parentBody: body, openCorrections } }));
}

function findMisspellings(body) {
  return Array.from(body.matchAll(/recieve|freind/gi), ({ index, 0: word }) => ({
    ruleId: 'spelling',
    startIndex: index,
    endIndex: index + word.length,
  }));
}

function addHints(state) {
  return setDiagnostics(state, findMisspellings(state.draft.body));
}

function startDraft(body) {
  return addHints(createEditorState(buildEssay({ body })));
}

/** Replaces `original` with each of `steps` in turn, as successive keystrokes would. */
function typeReplacement(state, original, steps) {
  return steps.reduce(
    (nextState, step) => editBody(nextState, state.draft.body.replace(original, step)),
    state,
  );
}

const acceptFirstMark = (state) => acceptMark(state, listMarks(state)[0]);
const listMarkedTexts = (state) =>
  listMarks(state).map(({ startIndex, endIndex }) => state.draft.body.slice(startIndex, endIndex));

describe('accepting a correction', () => {
  it('writes the fix', () => {
    expect(acceptFirstMark(startRevision()).draft.body).toBe(
      'The price is very high, so government must act.',
    );
  });

  it('selects the next correction', () => {
    expect(findSelectedMark(acceptFirstMark(startRevision())).original).toBe('very');
  });

  it.each([
    ['It is very good.', 'It is good.'],
    ['It is good very.', 'It is good.'],
    ['very good', 'good'],
  ])('removes a word from "%s" together with one space', (body, expected) => {
    expect(acceptFirstMark(startRevision({ very: '' }, body)).draft.body).toBe(expected);
  });

  it('keeps the space after a removed comma', () => {
    expect(acceptFirstMark(startRevision({ ',': '' }, 'I think, that is true.')).draft.body).toBe(
      'I think that is true.',
    );
  });
});

describe('fixing a correction by hand', () => {
  it('closes it when its text is retyped', () => {
    expect(listMarkedTexts(typeReplacement(startRevision(), 'are', ['i', 'is']))).toEqual([
      'very',
      'government',
    ]);
  });

  it('closes it when the missing word is typed beside it', () => {
    const state = typeReplacement(startRevision(), 'so ', ['so t', 'so th', 'so the', 'so the ']);

    expect(listMarkedTexts(state)).toEqual(['are', 'very']);
  });

  it('keeps it when another word is typed beside it', () => {
    const state = typeReplacement(startRevision(), 'price ', [
      'price a',
      'price al',
      'price all',
      'price all ',
    ]);

    expect(listMarkedTexts(state)).toEqual(['are', 'very', 'government']);
  });

  it('hides it when its word is extended', () => {
    expect(
      listMarkedTexts(typeReplacement(startRevision(), 'government', ['governments'])),
    ).toEqual(['are', 'very']);
  });

  it('reopens it when the mistake is typed back', () => {
    expect(listMarkedTexts(typeReplacement(startRevision(), 'are', ['ar', 'are']))).toEqual([
      'are',
      'very',
      'government',
    ]);
  });
});

describe('undo', () => {
  it('keeps text typed elsewhere since the correction was accepted', () => {
    const state = typeReplacement(acceptFirstMark(startRevision()), 'The', ['Today the']);

    expect(undoLastResolution(state).draft.body).toBe(
      'Today the price are very high, so government must act.',
    );
  });

  it('reopens and selects a dismissed correction', () => {
    const state = startRevision();

    const nextState = undoLastResolution(dismissMark(state, listMarks(state)[2]));

    expect(findSelectedMark(nextState).original).toBe('government');
  });

  it('reverts every keystroke of a manual fix', () => {
    const state = typeReplacement(startRevision(), 'are', ['ar', 'a', '', 'w', 'wa', 'was']);

    expect(undoLastResolution(state).draft.body).toBe(BODY);
  });

  it('never deletes a long passage written over a correction', () => {
    const state = typeReplacement(startRevision(), 'are', [
      'o',
      'of a monthly ticket in most large cities is',
    ]);

    expect(undoLastResolution(state).draft.body).toContain(
      'of a monthly ticket in most large cities is',
    );
  });

  it('restores the draft after any order of accepts and dismissals', () => {
    const stepArbitrary = fc.tuple(fc.constantFrom(acceptMark, dismissMark), fc.nat());
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 3 }), (steps) => {
        const resolvedState = steps.reduce((state, [resolveMark, markIndex]) => {
          const marks = listMarks(state);
          return resolveMark(state, marks[markIndex % marks.length]);
        }, startRevision());

        const state = steps.reduce(undoLastResolution, resolvedState);

        expect([state.draft.body, listMarkedTexts(state)]).toEqual([
          BODY,
          ['are', 'very', 'government'],
        ]);
      }),
      { seed: 1 },
    );
  });
});

it('keeps every open correction on its original text through any edits, accepts and undos', () => {
  const stepArbitrary = fc.oneof(
    editArbitrary.map((edit) => (state) => editBody(state, applyEdit(state.draft.body, edit))),
    fc.constantFrom(undoLastResolution, (state) =>
      listMarks(state).length > 0 ? acceptFirstMark(state) : state,
    ),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), (steps) => {
      const { body, revision } = steps.reduce(
        (state, applyStep) => applyStep(state),
        startRevision(),
      ).draft;

      expect(
        revision.openCorrections.map(({ startIndex, endIndex }) =>
          body.slice(startIndex, endIndex),
        ),
      ).toEqual(revision.openCorrections.map(({ original }) => original));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('hints', () => {
  const TEXT = 'I recieve a letter. Recieve it, freind.';

  it('ignores every use of a word, also after the next check', () => {
    const state = startDraft(TEXT);

    expect(listMarkedTexts(addHints(ignoreHint(state, listMarks(state)[0])))).toEqual(['freind']);
  });

  it('moves to the next hint after a replacement chosen from the list', () => {
    const state = startDraft(TEXT);
    const hint = listMarks(state)[0];

    expect(findSelectedMark(replaceHint(selectMark(state, hint), hint, 'get')).startIndex).toBe(16);
  });

  it('closes the panel after a replacement for a tapped word', () => {
    const state = selectMarkAtCaret(startDraft(TEXT), 4);

    expect(
      findSelectedMark(replaceHint(state, findSelectedMark(state), 'receive')),
    ).toBeUndefined();
  });

  it('shows a correction in place of a hint about the same word', () => {
    const state = addHints(startRevision({ freind: 'friend' }, 'My freind.'));

    expect(listMarks(state).map(({ kind }) => kind)).toEqual(['correction']);
  });

  it('does not turn a dismissed correction into a hint', () => {
    const state = addHints(startRevision({ freind: 'friend' }, 'My freind.'));

    expect(listMarks(dismissMark(state, listMarks(state)[0]))).toEqual([]);
  });

  it('highlights the marks at the end of a paste, where the caret is', () => {
    const state = addHints(editBody(startDraft(''), 'my freind '.repeat(50)));

    expect(listHighlightedMarks(state)).toContainEqual(
      expect.objectContaining({ startIndex: 493 }),
    );
  });

  it('highlights the 20 marks nearest to the caret', () => {
    const state = selectMarkAtCaret(startDraft('my freind '.repeat(50)), 500);

    const startIndexes = listHighlightedMarks(state).map(({ startIndex }) => startIndex);

    expect([startIndexes.length, Math.min(...startIndexes)]).toEqual([20, 303]);
  });
});
