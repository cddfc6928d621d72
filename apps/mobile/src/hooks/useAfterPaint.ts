import { startTransition, useEffect, useState } from 'react';

/** A tab in the background paints nothing. */
const LONGEST_WAIT_MS = 300;

/** False until a frame has been painted while `ready`, so that what can wait does not hold up what cannot. */
export function useAfterPaint(ready = true): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    if (!ready || painted) return;
    const finish = (): void => startTransition(() => setPainted(true));
    let timer = setTimeout(finish, LONGEST_WAIT_MS);
    const frame = requestAnimationFrame(() => {
      clearTimeout(timer);
      timer = setTimeout(finish);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [ready, painted]);
  return painted;
}
