import { localDate, type LocalDate } from '@seller-console/domain';
import type { Message, QueuedReply } from '@seller-console/domain/inbox';

export type TranscriptRow =
  | { key: string; message: Message; startsDay?: LocalDate; firstUnread: boolean }
  | { key: string; reply: QueuedReply };

export function transcriptRows(
  messages: readonly Message[],
  replies: readonly QueuedReply[],
  { timeZone, firstUnreadSeq }: { timeZone: string; firstUnreadSeq: number | undefined },
): TranscriptRow[] {
  const days = messages.map(({ at }) => localDate(at, timeZone));
  const stored = new Set(messages.map(({ clientId }) => clientId));
  return [
    ...messages.map((message, index) => {
      // The top of a page gets no date: loading older messages would take it away, and the list would jump.
      const startsDay = index === 0 ? message.seq === 1 : days[index] !== days[index - 1];
      return {
        key: message.clientId ?? message.id,
        message,
        startsDay: startsDay ? days[index] : undefined,
        firstUnread: message.seq === firstUnreadSeq,
      };
    }),
    ...replies
      .filter(({ clientId }) => !stored.has(clientId))
      .map((reply) => ({ key: reply.clientId, reply })),
  ];
}
