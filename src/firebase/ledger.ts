import {
  collection,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import { creditTxSchema, type CreditTx } from '../domain/credits';
import { LEDGER_COLLECTION, PROFILES_COLLECTION } from '../domain/profile';
import { convertToCallError } from './callError';

export interface LedgerPage {
  /** Newest first. */
  entries: CreditTx[];
  /** Undefined on the last page. A snapshot, because two entries can share one `createdAt`. */
  nextCursor?: QueryDocumentSnapshot;
}

export async function fetchLedgerPage(
  userId: string,
  pageSize: number,
  cursor?: QueryDocumentSnapshot,
): Promise<LedgerPage> {
  try {
    const newestEntries = query(
      collection(getFirestore(), PROFILES_COLLECTION, userId, LEDGER_COLLECTION),
      orderBy('createdAt', 'desc'),
      limit(pageSize),
    );
    const { docs } = await getDocs(
      cursor ? query(newestEntries, startAfter(cursor)) : newestEntries,
    );
    return {
      entries: docs.map((snapshot) => creditTxSchema.parse(snapshot.data())),
      nextCursor: docs[pageSize - 1],
    };
  } catch (error) {
    throw convertToCallError(error);
  }
}
