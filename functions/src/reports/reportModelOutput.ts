import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import type { ServerContext } from '../context';
import { getProfileRef, runProfileTransaction } from '../profile/profileStore';
import { runWithQuota } from '../quotas/runWithQuota';

const RETENTION_MS = 90 * millisecondsInDay;

export async function reportModelOutput(
  context: ServerContext,
  userId: string,
  report: CallableRequest<'reportModelOutput'>,
): Promise<CallableResponse<'reportModelOutput'>> {
  await runWithQuota(
    context,
    userId,
    { name: 'reports', maxCount: context.rateLimits.reportsPerHour, period: 'hour' },
    () => storeReport(context, userId, report),
  );
  return {};
}

function storeReport(
  context: ServerContext,
  userId: string,
  report: CallableRequest<'reportModelOutput'>,
): Promise<void> {
  const reportRef = getProfileRef(context, userId).collection('reports').doc();
  const createdAt = context.getNow();
  const expiresAt = Timestamp.fromMillis(createdAt + RETENTION_MS);
  return runProfileTransaction(context, userId, async (transaction) => {
    transaction.create(reportRef, { ...report, createdAt, expiresAt });
  });
}
