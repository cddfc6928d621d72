import type { QueuedReply } from '@seller-console/domain/inbox';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { accountStorage } from '@/services/account-storage';
import { onWrittenElsewhere } from './other-tabs';

type AccountStore<State> = UseBoundStore<StoreApi<State & { loaded: boolean }>> & {
  /** Fills the store from this user's storage and keeps it there. The function given back empties it. */
  attach(userId: string): () => void;
};

const nowhere = createJSONStorage(() => ({
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
}));

function accountStore<State extends object>(name: string, empty: State): AccountStore<State> {
  const store = create(
    persist<State & { loaded: boolean }, [], [], unknown>(() => ({ ...empty, loaded: false }), {
      name,
      storage: nowhere,
      skipHydration: true,
      merge: (stored) => ({ ...empty, ...(stored as State), loaded: true }),
    }),
  );
  function attach(userId: string): () => void {
    store.persist.setOptions({ storage: createJSONStorage(() => accountStorage(userId)) });
    const load = (): void => void store.persist.rehydrate();
    const stopListening = onWrittenElsewhere(name, load);
    load();
    return () => {
      stopListening();
      store.persist.setOptions({ storage: nowhere });
      // Loading from nowhere empties the store, and overtakes a load that is still under way.
      load();
    };
  }
  return Object.assign(store, { attach });
}

export const useOutbox = accountStore<{ replies: QueuedReply[] }>('outbox', { replies: [] });
export const useDrafts = accountStore<{ drafts: Record<string, string> }>('drafts', { drafts: {} });

export function useUnsentReplies(threadId: string): QueuedReply[] {
  return useOutbox(useShallow(({ replies }) => replies.filter((reply) => reply.threadId === threadId)));
}

export const countUnsentReplies = (): number => useOutbox.getState().replies.length;

export function setDraft(threadId: string, text: string): void {
  useDrafts.setState(({ drafts: { [threadId]: _replaced, ...others } }) => ({
    drafts: text ? { ...others, [threadId]: text } : others,
  }));
}

/** Puts text in the reply box without losing what is already there. */
export function addToDraft(threadId: string, text: string): void {
  const draft = useDrafts.getState().drafts[threadId] ?? '';
  if (!draft.includes(text)) setDraft(threadId, draft.trim() ? `${draft}\n\n${text}` : text);
}
