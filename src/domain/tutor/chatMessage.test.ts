import range from 'lodash/range';

import { appendMessage, buildChatHistory } from './chatMessage';

it('dates a new message after the last one when the clock has gone back', () => {
  expect(appendMessage([{ createdAt: 500 }], { createdAt: 100 })).toEqual([
    { createdAt: 500 },
    { createdAt: 501 },
  ]);
});

it('limits the history to the last 20 messages', () => {
  const history = buildChatHistory(range(25).map((index) => ({ role: 'user', text: `${index}` })));

  expect(history).toHaveLength(20);
  expect(history[0]).toEqual({ role: 'user', text: '5' });
});

it('leaves failed and pending questions out of the history', () => {
  const messages = [
    { role: 'user', text: 'Failed', failureReason: 'model-failed' },
    { role: 'user', text: 'Pending', isPending: true },
  ];

  expect(buildChatHistory(messages)).toEqual([]);
});
