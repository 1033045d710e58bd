import { buildMarkedEssay, buildRevisedEssay } from '../../../test/fixtures/markedEssays';
import { buildAnalysedEssay } from '../../../test/fixtures/records';
import { locateCorrections } from '../locateCorrections';
import { listUnfixedCorrections } from './listUnfixedCorrections';

/** Each change is `[original, fix]`. */
function buildVersion(body, ...changes) {
  const proposals = changes.map(([original, fix]) => ({
    type: 'grammar',
    category: 'other',
    original,
    fix,
    explanation: '',
    sentence: body,
  }));
  return buildAnalysedEssay({ body }, { corrections: locateCorrections(body, proposals) });
}

function listUnfixedOriginals(earlier, later) {
  return listUnfixedCorrections(earlier, later).map(({ original }) => original);
}

it('lists only the mistake that the revision left', () => {
  expect(listUnfixedOriginals(buildMarkedEssay(), buildRevisedEssay())).toEqual(['big burden']);
});

it("counts a fix in the learner's own words", () => {
  const earlier = buildVersion('They recieve free travel.', ['recieve', 'receive']);

  expect(listUnfixedOriginals(earlier, buildVersion('They get free travel.'))).toEqual([]);
});

it('counts a word added before the first word of the essay', () => {
  const earlier = buildVersion('UK is an island.', ['UK', 'The UK']);

  expect(listUnfixedOriginals(earlier, buildVersion('The UK is an island.'))).toEqual([]);
});

it('does not count a change that the later feedback corrects again', () => {
  const earlier = buildVersion('They recieve free travel.', ['recieve', 'receive']);
  const later = buildVersion('They receeve free travel.', ['receeve', 'receive']);

  expect(listUnfixedOriginals(earlier, later)).toEqual(['recieve']);
});

it('tells apart two corrections with the same words', () => {
  const earlier = buildVersion(
    'It opens in Monday and shuts in Friday.',
    ['in', 'on'],
    ['in', 'on'],
  );
  const later = buildVersion('It opens on Monday and shuts in Friday.', ['in', 'on']);

  expect(listUnfixedCorrections(earlier, later)).toMatchObject([{ startIndex: 29 }]);
});
