import { EXAM_FORMATS, formatWordRange } from '../../../../src/domain/examModes';
import { formatCount } from '../../../../src/domain/formatCount';
import { countWords } from '../../../../src/domain/text/countWords';
import { splitSentences } from '../../../../src/domain/text/splitSentences';
import { findPhrases, LINKING_PHRASES } from '../assessment/phrases';
import { quoteList, quoteText } from '../phrasing';
import { formatChange, type TutorEssay } from './feedbackAnswers';
import { LANGUAGE_LESSONS } from './languageLessons';
import type { Lesson } from './lesson';
import { escapeMarkdown } from './markdown';
import {
  CONCLUSION_LESSON,
  INTRODUCTION_LESSON,
  LENGTH_LESSON,
  LINKING_LESSON,
} from './writingLessons';

/** Returns a paragraph that applies `lesson` to the learner's essay, when there is one to give. */
export function relateToEssay(lesson: Lesson, essay: TutorEssay): string | undefined {
  const { body, feedback } = essay;
  const sentences = splitSentences(body);
  switch (lesson) {
    case LINKING_LESSON:
      return describeLinking(findPhrases(sentences, LINKING_PHRASES));
    case INTRODUCTION_LESSON:
      return `Your essay starts: ${escapeMarkdown(quoteText(body.slice(0, sentences[0]?.endIndex).trim()))}. Does your reader learn your main idea soon after that?`;
    case CONCLUSION_LESSON:
      return `Your essay ends: ${escapeMarkdown(quoteText(body.slice(sentences.at(-1)?.startIndex).trim()))}. Is that the idea you most want your reader to remember?`;
    case LENGTH_LESSON:
      return describeLength(essay);
    default: {
      const correction = feedback.corrections.find(
        ({ category }) => LANGUAGE_LESSONS[category] === lesson,
      );
      return correction && `From your essay: ${formatChange(correction)}`;
    }
  }
}

function describeLinking(phrases: string[]): string {
  return phrases.length > 0
    ? `Your essay already uses ${quoteList(phrases)}. Add one from a group that you have not tried.`
    : 'Your essay has none of these yet, so start with one contrast and one result.';
}

function describeLength({ body, mode }: TutorEssay): string {
  const { label, wordRange } = EXAM_FORMATS[mode];
  const length = `Your essay has ${formatCount(countWords(body), 'word')}.`;
  return wordRange
    ? `${length} The usual length for ${label} is **${formatWordRange(wordRange)}**.`
    : length;
}
