import compact from 'lodash/compact';

import { formatSourceMaterial } from '../../../../src/domain/sourceMaterial';
import type { AssessmentRequest } from '../modelClient';

/** `instructions` holds only our own text. Everything that a user wrote goes in `data`. */
export interface ModelInput {
  instructions: string;
  data: object;
}

/** A falsy item is left out, which lets a caller write `condition && text`. */
type OptionalText = string | false | undefined;

export function joinSections(sections: OptionalText[]): string {
  return compact(sections).join('\n\n');
}

export function formatSection(heading: string, items: OptionalText[]): string {
  return [`## ${heading}`, ...compact(items).map((item) => `- ${item}`)].join('\n');
}

export function buildEssayData(essay: AssessmentRequest): object {
  return {
    title: essay.title,
    question: essay.promptText || undefined,
    sourceMaterial: essay.sourceMaterial && formatSourceMaterial(essay.sourceMaterial),
    essay: essay.body,
  };
}
