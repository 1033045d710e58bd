import { formatBullets } from './markdown';

export interface Lesson {
  /** Matches a question that the lesson answers. */
  pattern: RegExp;
  introduction: string;
  /** Markdown list items. */
  points: string[];
  /** One thing to do next, in plain text. */
  tip: string;
}

export function formatLesson({ introduction, points, tip }: Lesson): string {
  return `${introduction}\n\n${formatBullets(points)}\n\n**Try this:** ${tip}`;
}
