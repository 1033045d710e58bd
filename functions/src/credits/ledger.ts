import type { Transaction } from 'firebase-admin/firestore';

import type { CreditTx } from '../../../src/domain/credits';
import { LEDGER_COLLECTION, type Profile } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { getProfileRef } from '../profile/profileStore';
import { ServerError } from '../serverError';

/**
 * The only writer of balances, so a ledger always sums to its balance. The entry's id is made from
 * `reason` and `ref`, so Firestore rejects a second entry for the same cause.
 *
 * `profile` must have been read in `transaction`. Returns it with the new balance.
 */
export function writeLedgerEntry(
  context: ServerContext,
  transaction: Transaction,
  profile: Profile,
  change: Pick<CreditTx, 'deltaTenths' | 'reason' | 'ref'>,
): Profile {
  const balanceTenths = profile.balanceTenths + change.deltaTenths;
  if (balanceTenths < 0) {
    throw new ServerError(
      'insufficient-credits',
      `balanceTenths must be at least ${-change.deltaTenths}, got ${profile.balanceTenths}`,
      { balanceTenths: profile.balanceTenths },
    );
  }

  const entry: CreditTx = {
    ...change,
    id: `${change.reason}-${change.ref}`,
    createdAt: context.getNow(),
  };
  const profileRef = getProfileRef(context, profile.id);
  transaction.create(profileRef.collection(LEDGER_COLLECTION).doc(entry.id), entry);
  transaction.update(profileRef, { balanceTenths });
  return { ...profile, balanceTenths };
}
