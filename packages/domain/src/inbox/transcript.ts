import { MAX_PAGE, type Page } from '../fields';
import type { Message } from './records';

/** What a client holds of a thread: in order, once each. Live events may repeat, skip or overtake. */
export function mergeMessages(held: readonly Message[], incoming: readonly Message[]): Message[] {
  const bySeq = new Map([...incoming, ...held].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The messages before the first gap. Only these are shown, so none can be marked read unseen. */
export function beforeFirstGap(held: readonly Message[]): readonly Message[] {
  const first = held[0]?.seq ?? 0;
  const gap = held.findIndex((message, index) => message.seq !== first + index);
  return gap === -1 ? held : held.slice(0, gap);
}

/** Fetches whatever follows the unbroken part of `held`. */
export async function fetchMissed(
  held: readonly Message[],
  fetchPage: (query: { after: number; limit: number }) => Promise<Page<Message>>,
): Promise<Message[]> {
  const missed: Message[] = [];
  const end = beforeFirstGap(held).at(-1)?.seq ?? 0;
  for (;;) {
    const page = await fetchPage({ after: missed.at(-1)?.seq ?? end, limit: MAX_PAGE });
    missed.push(...page.items);
    if (!page.nextCursor) return missed;
  }
}
