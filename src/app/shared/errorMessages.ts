import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

import {
  BackupFileError,
  MAX_BACKUP_MEGABYTES,
  type BackupProblem,
} from '../../domain/backup/backupFile';
import type { ErrorReason } from '../../domain/errorReasons';
import { formatCount } from '../../domain/formatCount';
import { MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '../../domain/limits';
import { CallError } from '../../firebase/callError';
import { StorageWriteError, type StorageProblem } from '../../storage/storageProblems';

export const REASON_MESSAGES: Record<ErrorReason, string> = {
  offline: "You're offline. Check your connection and try again.",
  unexpected: 'Something went wrong. Please try again.',
  'invalid-request': 'We could not read that. Check your text and try again.',
  unauthenticated: 'Please sign out and sign in again.',
  'account-deleted': 'This account has been deleted.',
  'essay-too-short': `Write at least ${formatCount(MIN_ESSAY_WORDS, 'word')} to get feedback.`,
  'essay-too-long': `An essay can have up to ${formatCount(MAX_ESSAY_WORDS, 'word')}.`,
  'insufficient-credits': 'You do not have enough credits.',
  'request-pending': 'We are still working on it.',
  'model-failed': 'The AI service is not answering right now.',
  'model-refused': 'The AI service would not answer about this text.',
  'model-invalid-output': 'The AI service sent an answer that we could not use.',
  'model-timeout': 'The AI service took too long to answer.',
  'daily-limit-reached': "You have reached today's limit.",
  'rate-limited': 'That is too many requests for now.',
  'word-not-found': 'We have no definition for this word.',
  'mail-failed': 'We could not send the email. Check the address and try again.',
  'code-resend-too-soon': 'We have just sent you a code. Wait a moment before you ask for another.',
  'code-incorrect': 'That code is not right. Check it and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-attempts-exceeded': 'Too many wrong tries. Ask for a new code.',
  'receipt-invalid': 'The store could not confirm this purchase, so no credits were added.',
  'receipt-revoked': 'This purchase was cancelled or refunded, so no credits were added.',
  'receipt-pending': 'Your payment is not complete yet. Your credits will arrive when it is.',
  'receipt-wrong-account':
    'This purchase belongs to another Greenpen account. Sign in with that account to get the credits.',
  'store-unavailable': 'We cannot reach the store right now. Please try again later.',
  'apple-authorization-required': 'Please confirm with Apple to delete your account.',
};

export const STORAGE_PROBLEM_MESSAGES: Record<StorageProblem, string> = {
  'write-failed':
    'We could not save your latest change. Free some space on your phone and try again.',
  'read-failed':
    'One saved item is damaged and cannot be opened. We kept it, and everything else is safe.',
};

const BACKUP_PROBLEM_MESSAGES: Record<BackupProblem, string> = {
  'too-large': `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  foreign: 'This file is not a Greenpen backup.',
  'newer-version': 'This backup is from a newer version of Greenpen. Update the app first.',
  damaged: 'This backup is damaged or incomplete. Export it again if you can.',
};

export function describeError(error: unknown): string {
  if (error instanceof BackupFileError) {
    return `${BACKUP_PROBLEM_MESSAGES[error.problem]} Nothing was changed.`;
  }
  if (error instanceof StorageWriteError) return STORAGE_PROBLEM_MESSAGES['write-failed'];
  if (!(error instanceof CallError)) return REASON_MESSAGES.unexpected;
  const { reason, retryAt } = error.details;
  const hasResetTime = retryAt !== undefined && reason !== 'code-resend-too-soon';
  return hasResetTime
    ? `${REASON_MESSAGES[reason]} Try again ${formatResetTime(retryAt)}.`
    : REASON_MESSAGES[reason];
}

/** In local time: `at 18:00` or `tomorrow at 01:00`. No limit lasts longer than a day. */
export function formatResetTime(resetsAt: number): string {
  return `${isToday(resetsAt) ? 'at' : 'tomorrow at'} ${format(resetsAt, 'HH:mm')}`;
}
