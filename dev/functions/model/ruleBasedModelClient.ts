import random from 'lodash/random';

import type {
  Assessment,
  AssessmentRequest,
  DefinitionRequest,
  GeneratedPrompt,
  ModelClient,
  PromptRequest,
  TutorAnswer,
  TutorRequest,
  WordLookup,
} from '../../../functions/src/model/modelClient';
import { assessEssay } from './assessment/assessEssay';
import { defineWord } from './lexicon/defineWord';
import { listPrompts } from './prompts/listPrompts';
import { answerTutorMessage } from './tutor/answerTutorMessage';

const MAX_FIRST_PROMPT_INDEX = 1000;

/** Answers from rules and measured features, in English only. See docs/scoring.md. */
export class RuleBasedModelClient implements ModelClient {
  /** Prompts are taken in rotation, so "Try another" never returns the one just shown. */
  private promptIndex = random(MAX_FIRST_PROMPT_INDEX);

  assessEssay(request: AssessmentRequest): Promise<Assessment> {
    return assessEssay(request);
  }

  async answerTutorMessage(request: TutorRequest): Promise<TutorAnswer> {
    return answerTutorMessage(request);
  }

  async generatePrompt(request: PromptRequest): Promise<GeneratedPrompt | undefined> {
    const prompts = listPrompts(request);
    this.promptIndex += 1;
    return prompts[this.promptIndex % prompts.length];
  }

  async defineWord({ word }: DefinitionRequest): Promise<WordLookup> {
    return defineWord(word);
  }
}
