import { mayDiscard } from '@/hooks/useUnsavedChanges';

/** For a sheet that forgets what was typed when it closes. */
export async function closeUnlessKept(unsaved: boolean, close: () => void): Promise<void> {
  if (!unsaved || (await mayDiscard())) close();
}
