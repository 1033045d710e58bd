import { generatedPromptSchema } from '../../../../functions/src/model/modelClient';
import { topicAreaSchema } from '../../../../src/domain/callables';
import { EXAM_FORMATS, EXAM_MODES } from '../../../../src/domain/examModes';
import { RuleBasedModelClient } from '../ruleBasedModelClient';
import { listPrompts } from './listPrompts';

const FORMATS = EXAM_MODES.flatMap((mode) => {
  const { sourceKinds } = EXAM_FORMATS[mode];
  return sourceKinds.length > 0
    ? sourceKinds.map((sourceKind) => ({ mode, sourceKind }))
    : [{ mode, sourceKind: undefined }];
});

function listPromptsOfEveryTopic(format) {
  return topicAreaSchema.options.flatMap((topicArea) => listPrompts({ ...format, topicArea }));
}

describe.each(FORMATS)('$mode with source kind $sourceKind', (format) => {
  it('has valid prompts with that kind of source material', () => {
    const kinds = listPromptsOfEveryTopic(format).map(
      (prompt) => generatedPromptSchema.parse(prompt).sourceMaterial?.kind,
    );

    expect(new Set(kinds)).toEqual(new Set([format.sourceKind]));
  });

  it('changes the subject between consecutive requests', async () => {
    const client = new RuleBasedModelClient();

    for (const topicArea of topicAreaSchema.options) {
      const first = await client.generatePrompt({ ...format, topicArea });
      const second = await client.generatePrompt({ ...format, topicArea });

      expect(second.title).not.toBe(first.title);
    }
  });
});

it('has pies that add up to 100', () => {
  const totals = listPromptsOfEveryTopic({ mode: 'ielts_t1', sourceKind: 'chart' })
    .filter(({ sourceMaterial }) => sourceMaterial.chartType === 'pie')
    .flatMap(({ sourceMaterial }) => sourceMaterial.series)
    .map(({ values }) => values.reduce((total, value) => total + value));

  expect(new Set(totals)).toEqual(new Set([100]));
});
