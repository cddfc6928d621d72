import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beforeFirstGap, fillSavedReply, mergeMessages, nextReply, type Message } from '.';

const message = (seq: number) => ({ seq }) as Message;

test('whatever order and however often messages arrive, what is shown is in order and has no gap', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2, max: 12 }), { maxLength: 40 }), (arrivals) => {
      const held = arrivals.reduce((all, seq) => mergeMessages(all, [message(seq)]), [message(1)]);
      const shown = beforeFirstGap(held).map(({ seq }) => seq);
      expect(shown).toEqual(shown.map((_, index) => index + 1));
      expect(arrivals).not.toContain(shown.length + 1);
    }),
    { seed: 1 },
  );
});

test('a refused reply holds back its own thread only', () => {
  const refused = { threadId: 'a', clientId: '1', body: 'First', failure: 'Suspended' };
  const behind = { threadId: 'a', clientId: '2', body: 'Second' };
  const elsewhere = { threadId: 'b', clientId: '3', body: 'Third' };
  expect(nextReply([refused, behind, elsewhere])).toBe(elsewhere);
  expect(nextReply([refused, behind])).toBeUndefined();
});

test('a saved reply fills in what is known once, and names what is not', () => {
  const thread = { buyerCompany: '$& {order} Ltd', order: null };
  expect(fillSavedReply('Dear {buyer}, {tracking} {other}', thread)).toEqual({
    text: 'Dear $& {order} Ltd, {tracking} {other}',
    missing: ['{tracking}'],
  });
});
