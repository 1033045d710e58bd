import { z } from 'zod';

export const SKILLS = ['content', 'structure', 'vocabulary', 'grammar', 'style'] as const;
export const skillSchema = z.enum(SKILLS);
export type Skill = z.infer<typeof skillSchema>;

export const SKILL_LABELS: Record<Skill, string> = {
  content: 'Content',
  structure: 'Structure',
  vocabulary: 'Vocabulary',
  grammar: 'Grammar',
  style: 'Style',
};
