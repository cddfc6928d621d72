import { useMutation } from '@tanstack/react-query';
import { toast } from '@/services/toast';

/** Work that a button starts and that changes nothing on the server, such as an export. A failure is a toast. */
export function useTask(work: () => Promise<void>): { busy: boolean; start(): void } {
  const { isPending, mutate } = useMutation({ mutationFn: work, onError: (error) => toast.error(error) });
  return { busy: isPending, start: () => mutate() };
}
