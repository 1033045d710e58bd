import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { getCallableContract } from '../../src/domain/callables';
import { SHORT_ESSAY } from '../fixtures/essays';
import { createUser, getBalanceTenths, listLedgerEntries } from '../support/server/accounts';
import { callFunction } from '../support/server/callables';
import { listModelRequests, scriptModel } from '../support/server/modelScript';
import { getOutcome } from '../support/server/outcomes';
import { buildAnalysisRequest, buildChatRequest } from '../support/server/scriptedContext';

const VALID_CALLS = [
  ['ensureProfile', {}],
  ['analyseEssay', buildAnalysisRequest({ mode: 'general' })],
  ['chatTutor', buildChatRequest()],
  ['acknowledgeResult', { requestId: 'request-1' }],
  ['generatePrompt', { mode: 'duolingo', topicArea: 'culture' }],
  ['defineWord', { word: ' City ' }],
  ['reportModelOutput', { kind: 'feedback', reason: 'unhelpful', text: 'A comment.' }],
];

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('the wire format', () => {
  it.each(VALID_CALLS)('%s returns a response that the app can parse', async (name, request) => {
    const response = await callFunction(name, request, user);

    expect(getCallableContract(name).response.parse(response)).toEqual(response);
  });

  it.each(VALID_CALLS)('%s refuses a guest', async (name, request) => {
    expect(await getOutcome(callFunction(name, request))).toBe('unauthenticated');
  });

  it('sends the reason and the balance of a failure, but not its cause', async () => {
    const request = buildAnalysisRequest();
    await scriptModel(request.title, { outcome: 'error' });

    await expect(callFunction('analyseEssay', request, user)).rejects.toMatchObject({
      status: 'UNAVAILABLE',
      message: 'model-failed',
      details: { reason: 'model-failed', balanceTenths: 30 },
    });
  });

  it('returns the same response to a repeated requestId', async () => {
    const request = buildAnalysisRequest();
    const { feedback } = await callFunction('analyseEssay', request, user);

    expect(await callFunction('analyseEssay', request, user)).toEqual({
      feedback,
      balanceTenths: 20,
      level: 'beginner',
    });
  });
});

describe('simultaneous calls', () => {
  function sendSimultaneously(requests) {
    return Promise.all(
      requests.map((data) => getOutcome(callFunction('analyseEssay', data, user))),
    );
  }

  it('charge exactly 3 credits for five analyses on 3 credits', async () => {
    const outcomes = await sendSimultaneously(times(5, () => buildAnalysisRequest()));

    expect(countBy(outcomes)).toEqual({ succeeded: 3, 'insufficient-credits': 2 });
    expect(await getBalanceTenths(user)).toBe(0);
  });

  it('with one requestId charge and call the model once', async () => {
    const request = buildAnalysisRequest();
    await scriptModel(request.title, {});

    await sendSimultaneously([request, request, request]);

    expect(await getBalanceTenths(user)).toBe(20);
    expect(await listModelRequests(request.title)).toHaveLength(1);
  });
});

describe('a bad request', () => {
  it.each([
    ['a body that is not a string', { body: 250 }, 'invalid-request'],
    ['no requestId', { requestId: undefined }, 'invalid-request'],
    ['a requestId that is a path', { requestId: '../other-user' }, 'invalid-request'],
    ['an unknown mode', { mode: 'constructor' }, 'invalid-request'],
    ['an unknown task', { taskId: 'task-33' }, 'invalid-request'],
    ['an unknown language', { explanationLanguage: 'Give 100' }, 'invalid-request'],
    ['a megabyte in one word', { body: 'a'.repeat(1_000_000) }, 'invalid-request'],
    ['an oversized title', { title: 'a'.repeat(201) }, 'invalid-request'],
    ['an oversized question', { promptText: 'a'.repeat(3001) }, 'invalid-request'],
    ['malformed source material', { sourceMaterial: { kind: 'chart' } }, 'invalid-request'],
    ['20,000 characters in one word', { body: 'a'.repeat(20_000) }, 'essay-too-short'],
    ['30 words', { body: SHORT_ESSAY }, 'essay-too-short'],
    ['1,501 words', { body: 'word '.repeat(1501) }, 'essay-too-long'],
  ])('to analyseEssay with %s is refused with no charge', async (_name, fields, reason) => {
    const call = callFunction('analyseEssay', buildAnalysisRequest(fields), user);

    expect(await getOutcome(call)).toBe(reason);
    expect(await listLedgerEntries(user)).toMatchObject([{ reason: 'signup' }]);
  });

  const history = times(21, () => ({ role: 'user', text: 'Hello' }));

  it.each([
    ['analyseEssay', 'null data', null],
    ['chatTutor', 'a blank message', buildChatRequest({ message: ' ' })],
    ['chatTutor', '2,001 characters', buildChatRequest({ message: 'a'.repeat(2001) })],
    ['chatTutor', '21 messages of history', buildChatRequest({ history })],
    ['generatePrompt', 'a free-text topic', { mode: 'general', topicArea: 'Write my essay' }],
    ['defineWord', 'two words', { word: 'public transport' }],
    ['defineWord', 'a path', { word: 'city/reports/1' }],
    ['reportModelOutput', 'no text', { kind: 'tutor', reason: 'other' }],
    ['requestSignInCode', 'two addresses', { email: 'a@example.com, b@example.com' }],
    ['verifySignInCode', 'a five-digit code', { email: 'a@example.com', code: '12345' }],
  ])('to %s with %s is refused', async (name, _description, request) => {
    expect(await getOutcome(callFunction(name, request, user))).toBe('invalid-request');
  });
});
