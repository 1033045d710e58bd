import { Timestamp } from 'firebase-admin/firestore';

import { getProfileRef } from '../../functions/src/profile/profileStore';
import { reportModelOutput } from '../../functions/src/reports/reportModelOutput';
import { createUser } from '../support/server/accounts';
import { testContext } from '../support/server/testContext';

const REPORT = { kind: 'tutor', reason: 'incorrect', text: '“Advices” is the plural.' };
const context = { ...testContext, getNow: () => Date.UTC(2027, 0, 1, 9, 30) };

it('stores a report beneath the profile for 90 days', async () => {
  const user = await createUser();

  await reportModelOutput(context, user.id, REPORT);

  const { docs } = await getProfileRef(context, user.id).collection('reports').get();
  expect(docs.map((document) => document.data())).toEqual([
    {
      ...REPORT,
      createdAt: Date.UTC(2027, 0, 1, 9, 30),
      expiresAt: Timestamp.fromMillis(Date.UTC(2027, 3, 1, 9, 30)),
    },
  ]);
});

it('refuses the 11th report in an hour', async () => {
  const user = await createUser();
  for (let index = 0; index < 10; index += 1) await reportModelOutput(context, user.id, REPORT);

  await expect(reportModelOutput(context, user.id, REPORT)).rejects.toMatchObject({
    details: { reason: 'rate-limited', retryAt: Date.UTC(2027, 0, 1, 10) },
  });
});
