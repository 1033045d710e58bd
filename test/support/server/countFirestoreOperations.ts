import { mock } from 'node:test';

import { Firestore, Query, QuerySnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'] as const;

/** Counts the documents that this process reads and writes during `run`, as Firestore bills them. */
export async function countFirestoreOperations(run: () => Promise<unknown>) {
  // The SDK sends a document read through `getAll`, and every write through a WriteBatch.
  const readSpies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  const writeSpies = WRITE_METHODS.map((name) => mock.method(WriteBatch.prototype, name));
  try {
    await run();
    const readResults = await Promise.all(
      readSpies.flatMap((spy) => spy.mock.calls.map((call): unknown => call.result)),
    );
    return {
      readCount: sumBy(readResults.flat(), countBilledReads),
      writeCount: sumBy(writeSpies, (spy) => spy.mock.callCount()),
    };
  } finally {
    mock.reset();
  }
}

/** A query with no results is billed as one read. */
function countBilledReads(snapshot: unknown) {
  return snapshot instanceof QuerySnapshot ? Math.max(1, snapshot.size) : 1;
}
