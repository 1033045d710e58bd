import { toStrictJsonSchema } from 'openai/lib/transform';

import {
  ASSESSMENT_FORMAT,
  createPromptFormat,
  TUTOR_ANSWER_FORMAT,
  WORD_LOOKUP_FORMAT,
} from './outputFormats';

const SOURCE_KINDS = ['chart', 'readingAndLecture', 'passage', 'discussion', 'notes'];

describe.each([
  ['an assessment', ASSESSMENT_FORMAT],
  ['a tutor answer', TUTOR_ANSWER_FORMAT],
  ['a word look-up', WORD_LOOKUP_FORMAT],
  ['a prompt without material', createPromptFormat(undefined)],
  ...SOURCE_KINDS.map((kind) => [`a prompt with ${kind} material`, createPromptFormat(kind)]),
])('the schema of %s', (_name, { jsonSchema }) => {
  it('meets the strict mode of the openai package', () => {
    expect(toStrictJsonSchema(jsonSchema)).toEqual(jsonSchema);
  });

  it('has no ranges, defaults or references', () => {
    expect(JSON.stringify(jsonSchema)).not.toMatch(/"(min|max|default|\$)\w*":/);
  });
});

it.each(SOURCE_KINDS)('restricts the material of a prompt to the requested kind %s', (kind) => {
  const { sourceMaterial } = createPromptFormat(kind).jsonSchema.properties;

  expect(sourceMaterial.properties.kind).toEqual({ type: 'string', const: kind });
});
