import type { ZodType } from 'zod';

import type { Level, Profile } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { toModelError } from '../model/callModel';
import { runProfileTransaction } from '../profile/profileStore';
import { ServerError } from '../serverError';
import { writeLedgerEntry } from './ledger';
import { refundOverdueRequests } from './refundOverdueRequests';
import {
  readRequestRecord,
  writeRequestRecord,
  type RequestRecord,
  type RequestSnapshot,
} from './requestRecord';
import { settleRequest, type Settlement } from './settleRequest';

/** The time that a running function has to settle after the model timeout. */
const SETTLEMENT_MARGIN_MS = 30_000;

type Charge = Pick<RequestRecord, 'id' | 'kind' | 'costTenths'>;

interface ChargedRequest<Result> extends Charge {
  produceResult: () => Promise<Result>;
  resultSchema: ZodType<Result>;
  getNextLevel?: (level: Level, result: Result) => Level;
}

/**
 * Charges, produces the result and settles. A repeated `id` does none of these: it reports the
 * stored outcome with the current profile.
 */
export async function runChargedRequest<Result>(
  context: ServerContext,
  userId: string,
  request: ChargedRequest<Result>,
): Promise<{ result: Result; profile: Profile }> {
  await refundOverdueRequests(context, userId);
  const replayedSnapshot = await chargeUnlessReplayed(context, userId, request);
  const snapshot =
    replayedSnapshot ??
    (await settleRequest(context, userId, request.id, await produceSettlement(request)));
  return { result: request.resultSchema.parse(readResult(snapshot)), profile: snapshot.profile };
}

/** Returns the stored request when `id` has been charged before, and undefined after charging. */
function chargeUnlessReplayed(
  context: ServerContext,
  userId: string,
  { id, kind, costTenths }: Charge,
): Promise<RequestSnapshot | undefined> {
  return runProfileTransaction(context, userId, async (transaction, profile) => {
    const record = await readRequestRecord(context, transaction, userId, id);
    if (record && record.kind !== kind) {
      throw new ServerError(
        'invalid-request',
        `request ${id} has kind ${record.kind}, not ${kind}`,
      );
    }
    if (record) return { record, profile };

    const createdAt = context.getNow();
    const deadlineAt = createdAt + context.modelTimeoutMs + SETTLEMENT_MARGIN_MS;
    writeLedgerEntry(context, transaction, profile, {
      deltaTenths: -costTenths,
      reason: kind,
      ref: id,
    });
    writeRequestRecord(context, transaction, userId, {
      id,
      kind,
      costTenths,
      createdAt,
      state: { status: 'pending', deadlineAt },
    });
    return undefined;
  });
}

async function produceSettlement<Result>({
  produceResult,
  resultSchema,
  getNextLevel,
}: ChargedRequest<Result>): Promise<Settlement> {
  try {
    // A result that the app could not parse must not be charged for.
    const result = resultSchema.parse(await produceResult());
    return {
      state: { status: 'succeeded', resultJson: JSON.stringify(result) },
      getNextLevel: getNextLevel && ((level) => getNextLevel(level, result)),
    };
  } catch (error) {
    const { details, message } = toModelError(error);
    return { state: { status: 'refunded', reason: details.reason, message } };
  }
}

function readResult({ record: { id, state }, profile }: RequestSnapshot): unknown {
  switch (state.status) {
    case 'succeeded':
      return JSON.parse(state.resultJson);
    case 'refunded':
      throw new ServerError(state.reason, state.message, { balanceTenths: profile.balanceTenths });
    case 'pending':
      throw new ServerError('request-pending', `request ${id} is still running`);
    case 'acknowledged':
      throw new ServerError('invalid-request', `request ${id} is acknowledged and has no result`);
  }
}
