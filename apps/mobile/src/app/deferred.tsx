import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Column, Missing } from '@/components';
import { CrashBoundary } from '@/features/accounts/CrashBoundary';
import { useOnline } from '@/services/connectivity';

export type Deferred = ComponentType & { preload(): Promise<unknown> };

/**
 * A component whose code is fetched on demand. Unlike React.lazy, it shows at once when preloaded, and a failed
 * download can be tried again.
 */
export function deferred(load: () => Promise<{ default: ComponentType }>, { unseen = false } = {}): Deferred {
  let Loaded: ComponentType | undefined;
  const preload = async (): Promise<void> => void (Loaded ??= (await load()).default);

  function DeferredComponent(): ReactElement | null {
    const online = useOnline();
    const [outcome, setOutcome] = useState<{ error: Error | null }>({ error: null });
    const fetchCode = (): void =>
      void preload().then(
        () => setOutcome({ error: null }),
        (error: Error) => setOutcome({ error }),
      );
    const [early] = useState(Boolean(Loaded));
    useEffect(() => (early ? undefined : fetchCode()), [early, online]);

    if (Loaded)
      return (
        <CrashBoundary>
          <Loaded />
        </CrashBoundary>
      );
    if (unseen || !outcome.error) return null;
    return (
      <Column grow justify="center">
        <Missing query={{ data: undefined, error: outcome.error, refetch: fetchCode }} />
      </Column>
    );
  }
  return Object.assign(DeferredComponent, { preload });
}
