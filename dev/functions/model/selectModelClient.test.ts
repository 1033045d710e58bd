import { RuleBasedModelClient } from './ruleBasedModelClient';
import { selectModelClient } from './selectModelClient';

it('uses the stand-in when MODEL_BASE_URL is empty', () => {
  expect(selectModelClient({ MODEL_BASE_URL: '' })).toBeInstanceOf(RuleBasedModelClient);
});

it('fails, and does not use the stand-in, when a model is only partly configured', () => {
  expect(() =>
    selectModelClient({ MODEL_BASE_URL: 'https://model.test/v1', MODEL_API_KEY: 'key' }),
  ).toThrow('MODEL_NAME');
});
