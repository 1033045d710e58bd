import { z } from 'zod';

const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

/** Valid as a Firestore document id and as one segment of a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const scoreSchema = z.int().min(0).max(100);

export const countSchema = z.int().min(0);
