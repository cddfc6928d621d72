import * as z from 'zod';
import { addDays, localDate, type Instant, type LocalDate } from '../calendar';

export const returnStatus = z.enum(['requested', 'approved', 'received', 'refunded', 'ended']);
export type ReturnStatus = z.infer<typeof returnStatus>;

export interface ReturnState {
  status: ReturnStatus;
  receivedAt: Instant | null;
}

/** For each thing that a seller can do, the status that it leads to from each status that allows it. */
const RETURN_TRANSITIONS = {
  approved: { requested: 'approved' },
  ended: { requested: 'ended', approved: 'ended' },
  // Goods can arrive after a refund that did not wait for them.
  received: { approved: 'received', refunded: 'refunded' },
} as const satisfies Record<string, Partial<Record<ReturnStatus, ReturnStatus>>>;
export type ReturnTransition = keyof typeof RETURN_TRANSITIONS;

/** Null when the return does not allow it. Once the goods are in, only refunds are left. */
export function statusAfter(transition: ReturnTransition, state: ReturnState): ReturnStatus | null {
  const targets: Partial<Record<ReturnStatus, ReturnStatus>> = RETURN_TRANSITIONS[transition];
  return state.receivedAt === null ? (targets[state.status] ?? null) : null;
}

export type RefundObstacle = 'undecided' | 'ended' | 'not_received';

export function refundObstacle(state: ReturnState, requireReturn: boolean): RefundObstacle | null {
  if (state.status === 'requested') return 'undecided';
  if (state.status === 'ended') return 'ended';
  return requireReturn && state.receivedAt === null ? 'not_received' : null;
}

export const returnStep = z.enum(['decide', 'receive', 'refund', 'await_refund', 'none']);
export type ReturnStep = z.infer<typeof returnStep>;

/** The one thing that a return is waiting for. */
export function nextReturnStep(state: ReturnState, refundPending: boolean): ReturnStep {
  if (state.status === 'requested') return 'decide';
  if (refundPending) return 'await_refund';
  if (statusAfter('received', state)) return 'receive';
  return state.status === 'received' ? 'refund' : 'none';
}

/** The statuses that are queues of work, and so are listed with the longest waiting first. */
export function isWaiting(status: ReturnStatus | undefined): boolean {
  return status === 'requested' || status === 'approved' || status === 'received';
}

/** The last day on which a buyer can ask, to its end on the seller's calendar. */
export function lastReturnDay(deliveredAt: Instant, windowDays: number, timeZone: string): LocalDate {
  return addDays(localDate(deliveredAt, timeZone), windowDays);
}
