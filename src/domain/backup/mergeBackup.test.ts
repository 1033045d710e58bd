import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import { DEFAULT_PREFERENCES } from '../preferences';
import { mergeImportedEssay, mergePreferences } from './mergeBackup';

describe('mergeImportedEssay', () => {
  const localDraft = buildEssay({ title: 'Cities', body: 'Cities grow.', updatedAt: 2 });

  it('ignores an older draft', () => {
    expect(mergeImportedEssay(localDraft, buildEssay({ body: 'Cities', updatedAt: 1 }))).toEqual(
      {},
    );
  });

  it('replaces a draft that the imported one continues', () => {
    const merge = mergeImportedEssay(
      localDraft,
      buildEssay({ body: 'Cities grow. Towns shrink.', updatedAt: 3 }),
    );

    expect(merge).toEqual({
      essay: expect.objectContaining({ body: 'Cities grow. Towns shrink.' }),
    });
  });

  it('keeps local text that the newer draft lacks', () => {
    const merge = mergeImportedEssay(
      localDraft,
      buildEssay({ body: 'Towns shrink.', updatedAt: 3 }),
    );

    expect(merge).toMatchObject({
      draftCopy: { id: 'essay-1-2', title: 'Cities (this phone)', body: 'Cities grow.' },
      essay: { id: 'essay-1', body: 'Towns shrink.' },
    });
  });

  it('never replaces an analysed essay', () => {
    expect(mergeImportedEssay(buildAnalysedEssay({ updatedAt: 1 }), localDraft)).toEqual({});
  });

  it('imports an essay that was being analysed as a draft with no request', () => {
    const merge = mergeImportedEssay(
      undefined,
      buildEssay({ status: 'analysing', pendingRequestId: 'request-1' }),
    );

    expect(merge).toMatchObject({ essay: { status: 'draft', pendingRequestId: undefined } });
  });
});

describe('mergePreferences', () => {
  it('joins the personal words', () => {
    const merged = mergePreferences(
      { ...DEFAULT_PREFERENCES, personalWords: ['pho'] },
      { ...DEFAULT_PREFERENCES, personalWords: ['pho', 'hygge'] },
    );

    expect(merged.personalWords).toEqual(['pho', 'hygge']);
  });

  it('takes no consent from the file', () => {
    expect(
      mergePreferences(DEFAULT_PREFERENCES, { ...DEFAULT_PREFERENCES, hasAiConsent: true })
        .hasAiConsent,
    ).toBe(false);
  });
});
