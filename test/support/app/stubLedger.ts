import { randomUUID } from 'node:crypto';

import type { CreditTx } from '../../../src/domain/credits';
import { fakeFirestoreModule } from '../../fakes/fakeFirebase';

/** Firestore's answer to one ledger query. An entry is an analysis made now, unless it says otherwise. */
export function buildLedgerSnapshot(entries: Partial<CreditTx>[]) {
  const docs = entries.map((fields) => {
    const id = randomUUID();
    return {
      data: () => ({
        id,
        ref: id,
        reason: 'analysis',
        deltaTenths: -10,
        createdAt: Date.now(),
        ...fields,
      }),
    };
  });
  return { docs };
}

/** Answers every ledger query with `entries`, and returns the mock of `getDocs`. */
export function stubLedger(entries: Partial<CreditTx>[]) {
  return fakeFirestoreModule.getDocs.mockReset().mockResolvedValue(buildLedgerSnapshot(entries));
}
