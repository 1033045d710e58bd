import { createChatCompletionsModelClient } from '../../../functions/src/model/chatCompletionsModelClient';
import type { ModelClient } from '../../../functions/src/model/modelClient';
import type { Settings } from '../../../functions/src/settings';
import { RuleBasedModelClient } from './ruleBasedModelClient';

export function selectModelClient(settings: Settings): ModelClient {
  return settings.MODEL_BASE_URL
    ? createChatCompletionsModelClient(settings)
    : new RuleBasedModelClient();
}
