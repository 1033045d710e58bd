/** Whose data a key holds. */
export type Scope = 'device' | 'guest' | `user:${string}`;

export function getUserScope(userId: string): Scope {
  return `user:${userId}`;
}

export function getScopePrefix(scope: Scope): string {
  return `greenpen:${scope}:`;
}
