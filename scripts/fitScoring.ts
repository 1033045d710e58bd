import { writeFileSync } from 'node:fs';

import mapValues from 'lodash/mapValues';
import mean from 'lodash/mean';
import round from 'lodash/round';
import zipObject from 'lodash/zipObject';
import { z } from 'zod';

import { FEATURES, type FeatureName } from '../dev/functions/model/assessment/features';
import { parseEssay, type ParsedEssay } from '../dev/functions/model/assessment/parseEssay';
import type { Skill } from '../src/domain/skills';
import { readJsonLines } from './readJsonLines';
import { fitRidgeRegression } from './scoring/fitRidgeRegression';
import {
  buildAssessmentRequest,
  corpusScoreSchema,
  POINTS_PER_CORPUS_POINT,
  scoredEssaySchema,
} from './scoring/scoredEssay';
import { runMain } from './runMain';

const WEIGHTS_PATH = 'dev/functions/model/assessment/scoreWeights.generated.json';
const RIDGE_PENALTY = 150;

const traitSchema = z.enum([
  'cohesion',
  'syntax',
  'vocabulary',
  'phraseology',
  'grammar',
  'conventions',
]);
const ratedEssaySchema = scoredEssaySchema.extend({
  traits: z.record(traitSchema, corpusScoreSchema),
});
type RatedEssay = z.infer<typeof ratedEssaySchema>;

interface SkillModel {
  /** Only features that bear on the skill, so that its score agrees with its comment. */
  featureNames: FeatureName[];
  getRating: (essay: RatedEssay) => number;
}

interface Sample {
  ratedEssay: RatedEssay;
  parsedEssay: ParsedEssay;
}

interface SkillWeights {
  intercept: number;
  coefficients: Record<string, number>;
}

const SKILL_MODELS: Record<Skill, SkillModel> = {
  content: {
    featureNames: [
      'length',
      'lexicalDiversity',
      'functionWords',
      'derivedWords',
      'longSentences',
      'spellingErrors',
      'mechanicsErrors',
    ],
    // The corpus has no rating for content.
    getRating: ({ overall }) => overall,
  },
  structure: {
    featureNames: [
      'length',
      'paragraphs',
      'linkingPhrases',
      'functionWords',
      'longSentences',
      'mechanicsErrors',
    ],
    getRating: ({ traits }) => traits.cohesion,
  },
  vocabulary: {
    featureNames: ['length', 'lexicalDiversity', 'advancedWords', 'derivedWords', 'spellingErrors'],
    getRating: ({ traits }) => traits.vocabulary,
  },
  grammar: {
    featureNames: [
      'grammarErrors',
      'mechanicsErrors',
      'spellingErrors',
      'complexGrammar',
      'longSentences',
    ],
    getRating: ({ traits }) => mean([traits.grammar, traits.syntax, traits.conventions]),
  },
  style: {
    featureNames: [
      'lexicalDiversity',
      'openingVariety',
      'complexGrammar',
      'longSentences',
      'grammarErrors',
    ],
    getRating: ({ traits }) => traits.phraseology,
  },
};

function fitSkill({ featureNames, getRating }: SkillModel, samples: Sample[]): SkillWeights {
  const { intercept, coefficients } = fitRidgeRegression(
    samples.map(({ parsedEssay }) => featureNames.map((name) => FEATURES[name](parsedEssay))),
    samples.map(({ ratedEssay }) => getRating(ratedEssay) * POINTS_PER_CORPUS_POINT),
    RIDGE_PENALTY,
  );
  return {
    intercept: round(intercept, 2),
    coefficients: zipObject(
      featureNames,
      coefficients.map((coefficient) => round(coefficient, 2)),
    ),
  };
}

runMain(async () => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Usage: npm run fit:scoring -- FILE');

  const samples: Sample[] = [];
  for (const ratedEssay of readJsonLines(path, ratedEssaySchema)) {
    samples.push({ ratedEssay, parsedEssay: await parseEssay(buildAssessmentRequest(ratedEssay)) });
  }
  const weights = mapValues(SKILL_MODELS, (skillModel) => fitSkill(skillModel, samples));
  writeFileSync(WEIGHTS_PATH, `${JSON.stringify(weights, null, 2)}\n`);
  console.log(`Fitted ${samples.length} essays and wrote ${WEIGHTS_PATH}`);
});
