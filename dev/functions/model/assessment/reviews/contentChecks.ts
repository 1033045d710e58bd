import type { Genre } from '../genre';
import {
  COMPARISON_PHRASES,
  CONTRAST_PHRASES,
  EXAMPLE_PHRASES,
  OPINION_PHRASES,
  REASON_PHRASES,
  REFLECTION_PHRASES,
} from '../phrases';
import { REQUIREMENT_PENALTY, type Observation } from './review';

export interface ContentCheck {
  pattern: RegExp;
  /** Introduces a quote of the first sentence that matches `pattern`. */
  strength: string;
  ifMissing: Observation;
}

export const CONTENT_CHECKS: Record<Genre, ContentCheck[]> = {
  argument: [
    {
      pattern: OPINION_PHRASES,
      strength: 'You give your own view',
      ifMissing: {
        suggestion:
          'Make your position easy to find. State it in one sentence at the end of your introduction.',
      },
    },
    {
      pattern: EXAMPLE_PHRASES,
      strength: 'You support a point with an example',
      ifMissing: {
        suggestion:
          'Give each main point a real example: a person, a place or an event. Introduce it with “For example”.',
      },
    },
    {
      pattern: REASON_PHRASES,
      strength: 'You explain your thinking',
      ifMissing: {
        suggestion:
          'After each main point, show why it is true, with “because” or “This means that”.',
      },
    },
    {
      pattern: CONTRAST_PHRASES,
      strength: 'You weigh one idea against another',
      ifMissing: {
        suggestion: 'Mention the other side and answer it: “Some people say… However, …”.',
      },
    },
  ],
  personal: [
    {
      pattern: REFLECTION_PHRASES,
      strength: 'You share what it means to you',
      ifMissing: {
        suggestion:
          'Make sure your reader knows why this matters to you. What did you feel or learn?',
      },
    },
    { pattern: REASON_PHRASES, strength: 'You explain your thinking', ifMissing: {} },
    {
      pattern: EXAMPLE_PHRASES,
      strength: 'You give a specific example',
      ifMissing: {
        suggestion:
          'Add one more small, real detail, so that your reader can picture what you describe.',
      },
    },
  ],
  message: [
    {
      pattern: /\bi(?: am|'m) (?:writing|(?:very |so )?sorry)\b/g,
      strength: 'You make your purpose clear',
      ifMissing: {
        suggestion:
          'Say why you are writing in your first lines, for example with “I am writing to…”.',
      },
    },
    {
      pattern: /\b(?:could (?:you|we)|would (?:you|it be)|please|grateful|thank you)\b/g,
      strength: 'Your tone is polite',
      ifMissing: {
        suggestion: 'Make requests politely, with “Could you…?” or “I would be grateful if…”.',
      },
    },
  ],
  chartReport: [
    {
      pattern: /\b(?:overall|in general|in summary|to sum up|in conclusion|it is clear)\b/g,
      strength: 'You give an overview',
      ifMissing: {
        weakness: 'An overview of the main trend is hard to find. Examiners look for one first.',
        suggestion:
          'Add a sentence that starts with “Overall,” and gives the biggest change or difference, without numbers.',
      },
    },
    {
      // A number other than a year.
      pattern: /\b(?!(?:19|20)\d\d\b)\d+|\bper ?cent\b/g,
      strength: 'You support your description with figures',
      ifMissing: {
        weakness: 'You give no figures from the chart, so your description has no evidence.',
        suggestion: 'Include the highest figure, the lowest figure and the biggest change.',
        penalty: REQUIREMENT_PENALTY,
      },
    },
    {
      pattern: COMPARISON_PHRASES,
      strength: 'You compare the data',
      ifMissing: {
        suggestion: 'Compare the figures with “higher than”, “twice as many” or “whereas”.',
      },
    },
  ],
  lectureSummary: [
    {
      pattern: /\b(?:lecturer?|professor|speaker|listening)\b/g,
      strength: 'You report the lecture',
      ifMissing: {
        weakness: 'You do not mention the lecture, which is the main part of this task.',
        suggestion: 'Report each of the lecturer’s points: “The lecturer argues that…”.',
        penalty: REQUIREMENT_PENALTY,
      },
    },
    {
      pattern: /\b(?:reading|passage|article|author|text)\b/g,
      strength: 'You refer to the reading',
      ifMissing: {
        weakness:
          'You do not mention the reading, so it is not clear what the lecturer disagrees with.',
        suggestion:
          'Start each paragraph with one claim from the reading, then give the lecturer’s reply.',
        penalty: REQUIREMENT_PENALTY,
      },
    },
  ],
  analysis: [
    {
      pattern:
        /\b(?:evidence|statistics?|appeals?|rhetorical|anecdote|imagery|metaphor|tone|reasoning|contrast)\b/g,
      strength: 'You name the writer’s methods',
      ifMissing: {
        weakness:
          'It is hard to find where you name the writer’s methods, such as evidence or appeals to feeling.',
        suggestion:
          'Give each paragraph one method: name it, quote a few words, and explain its effect.',
        penalty: REQUIREMENT_PENALTY,
      },
    },
    {
      pattern: /\b(?:readers?|audience)\b/g,
      strength: 'You think about the effect on the reader',
      ifMissing: {
        suggestion: 'After each quotation, say what it makes the reader think or feel.',
      },
    },
  ],
};
