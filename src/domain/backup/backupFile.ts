import { z } from 'zod';

import { essaySchema, type Essay } from '../essay';
import { mistakeCardSchema } from '../mistakes/mistakeCard';
import { taskAttemptSchema } from '../practice/taskAttempt';
import { preferencesSchema } from '../preferences';
import { timestampSchema } from '../primitives';
import { puzzleResultSchema } from '../puzzle/puzzleResult';
import { chatMessageSchema } from '../tutor/chatMessage';
import { vocabularyContributionSchema } from '../vocabulary/contribution';

export const BACKUP_HEADER = { format: 'greenpen-backup', version: 1 } as const;
export const MAX_BACKUP_MEGABYTES = 100;

const headerSchema = z.object({ format: z.literal(BACKUP_HEADER.format), version: z.unknown() });

const backupSchema = headerSchema.extend({
  version: z.literal(BACKUP_HEADER.version),
  exportedAt: timestampSchema,
  /** Consent is given on each phone, so a file cannot grant it. */
  preferences: preferencesSchema.omit({ hasAiConsent: true }),
  essays: z.array(essaySchema.refine(isConsistent)),
  chatMessages: z.array(chatMessageSchema),
  taskAttempts: z.array(taskAttemptSchema),
  puzzleResults: z.array(puzzleResultSchema),
  vocabularyContributions: z.array(vocabularyContributionSchema),
  mistakeCards: z.array(mistakeCardSchema),
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupProblem = 'too-large' | 'foreign' | 'newer-version' | 'damaged';

export class BackupFileError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(`backup file rejected as ${problem}`, { cause });
    this.problem = problem;
  }
}

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000) throw new BackupFileError('too-large');
}

/** Validates the whole file, so a rejected one changes nothing. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupFileError('foreign');
  if (typeof header.version === 'number' && header.version > BACKUP_HEADER.version) {
    throw new BackupFileError('newer-version');
  }
  const result = z.compile(backupSchema).safeParse(json);
  if (!result.success) throw new BackupFileError('damaged', result.error);
  return result.data;
}

function parseJson(text: string): unknown {
  try {
    // trim also removes a byte-order mark, which JSON.parse rejects.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupFileError(text.includes(BACKUP_HEADER.format) ? 'damaged' : 'foreign', error);
  }
}

function isConsistent({ status, body, feedback }: Essay): boolean {
  if (!feedback) return status !== 'analysed';
  return (
    status === 'analysed' &&
    feedback.corrections.every(
      ({ original, startIndex, endIndex }) => body.slice(startIndex, endIndex) === original,
    )
  );
}
