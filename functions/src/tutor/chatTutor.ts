import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import { CHAT_COST_TENTHS } from '../../../src/domain/credits';
import type { ServerContext } from '../context';
import { runChargedRequest } from '../credits/runChargedRequest';
import { callModel } from '../model/callModel';
import { tutorAnswerSchema } from '../model/modelClient';
import { requireModelClient } from '../model/requireModelClient';

export async function chatTutor(
  context: ServerContext,
  userId: string,
  { requestId, ...tutorRequest }: CallableRequest<'chatTutor'>,
): Promise<CallableResponse<'chatTutor'>> {
  const { result, profile } = await runChargedRequest(context, userId, {
    id: requestId,
    kind: 'chat',
    costTenths: CHAT_COST_TENTHS,
    resultSchema: tutorAnswerSchema,
    produceResult: async () => {
      const modelClient = await requireModelClient(context);
      return callModel(
        (signal) => modelClient.answerTutorMessage(tutorRequest, signal),
        tutorAnswerSchema,
        context.modelTimeoutMs,
      );
    },
  });
  return { reply: result.reply, balanceTenths: profile.balanceTenths };
}
