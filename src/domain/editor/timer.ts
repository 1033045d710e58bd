import type { Essay } from '../essay';

export type Timer = NonNullable<Essay['timer']>;

/** Allows for finishing a word at the deadline, and for the autosave that follows. */
const GRACE_PERIOD_MS = 15_000;

export function createTimer(minutes: number, now: number): Timer {
  return { startedAt: now, durationSeconds: minutes * 60 };
}

/** The timer of `draft`, unless an analysis has stopped it. It stays active past its deadline. */
export function getActiveTimer({ timer }: Essay): Timer | undefined {
  return timer?.stoppedAt === undefined ? timer : undefined;
}

export function getDeadline({ startedAt, durationSeconds }: Timer): number {
  return startedAt + durationSeconds * 1000;
}

/** Time after the deadline counts only up to `lastEditedAt`, so a draft can wait to be analysed. */
export function stopTimer(timer: Timer, lastEditedAt: number, now: number): Timer {
  const deadline = getDeadline(timer);
  const isOvertime = lastEditedAt > deadline + GRACE_PERIOD_MS;
  return { ...timer, stoppedAt: isOvertime ? lastEditedAt : Math.min(now, deadline) };
}

/** `39:05`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
