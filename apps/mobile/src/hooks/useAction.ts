import { Refusal, type Endpoint, type ResponseOf } from '@seller-console/domain';
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, type RefObject } from 'react';
import { api, type ApiInput } from '@/services/api';
import { useConnectivity } from '@/services/connectivity';
import { Unreachable } from '@/services/http';
import { refreshTopics } from '@/services/query-cache';
import { toast } from '@/services/toast';

const KEY_KEPT_MS = 10 * 60_000;

/** Writes that got no clear answer. Sent again, from any screen, they carry the same key and happen once. */
const unsettled = new Map<string, { key: string; at: number }>();

/** These refusals come before the server looks at the key, so they say nothing of an earlier attempt. */
const TURNED_AWAY = [401, 403, 429];

/** `lastSent` is the control's previous request. Pressing it again is a retry, however long the outage was. */
async function perform<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E>,
  lastSent: RefObject<string>,
): Promise<ResponseOf<E>> {
  if (!useConnectivity.getState().online) throw new Unreachable();
  if (endpoint.method !== 'POST' || endpoint.access === 'public' || input.form) return api(endpoint, input);
  const request = JSON.stringify([endpoint.path, input.params, input.query, input.body]);
  const earlier = unsettled.get(request);
  const retrying = earlier && (lastSent.current === request || Date.now() - earlier.at < KEY_KEPT_MS);
  const key = retrying ? earlier.key : randomUUID();
  lastSent.current = request;
  unsettled.set(request, { key, at: Date.now() });
  try {
    const answer = await api(endpoint, { idempotencyKey: key, ...input });
    unsettled.delete(request);
    return answer;
  } catch (error) {
    const refused = error instanceof Refusal && error.status < 500;
    if (refused && !(retrying && TURNED_AWAY.includes(error.status))) unsettled.delete(request);
    throw error;
  }
}

/** A write. A failure shows as a toast unless `onError` is given; either way its topics are fetched again. */
export function useAction<E extends Endpoint, Context = unknown>(
  endpoint: E,
  options: Omit<UseMutationOptions<ResponseOf<E>, Error, ApiInput<E>, Context>, 'mutationFn'> = {},
): UseMutationResult<ResponseOf<E>, Error, ApiInput<E>, Context> {
  const lastSent = useRef('');
  return useMutation({
    mutationFn: (input) => perform(endpoint, input, lastSent),
    onError: (error) => toast.error(error),
    ...options,
    onSettled(...outcome) {
      void refreshTopics(endpoint.topics ?? []);
      return options.onSettled?.(...outcome);
    },
  });
}
