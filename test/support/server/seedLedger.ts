import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';

import { writeLedgerEntry } from '../../../functions/src/credits/ledger';
import { runProfileTransaction } from '../../../functions/src/profile/profileStore';
import type { CreditTx } from '../../../src/domain/credits';
import { getUserId } from './accounts';
import { testContext } from './testContext';

type SeededEntry = Pick<CreditTx, 'reason' | 'deltaTenths'> & { hoursAgo: number };

/** Entries with the same `hoursAgo` get the same `createdAt`. */
export async function seedLedger(email: string, entries: SeededEntry[]) {
  const now = Date.now();
  await runProfileTransaction(testContext, await getUserId(email), async (transaction, profile) => {
    for (const { hoursAgo, ...change } of entries) {
      const context = { ...testContext, getNow: () => now - hoursAgo * millisecondsInHour };
      profile = writeLedgerEntry(context, transaction, profile, { ...change, ref: randomUUID() });
    }
  });
}
