import { useEffect, type ReactElement } from 'react';
import { useHomePainted } from '@/features/home/useHome';
import { useLaterCode, type LaterCode } from './useLaterCode';

const WARM_EVERY_MS = 20;

/** A browser runs a module when it is first read. Reading one at a time keeps that from delaying a tap. */
function warmUp(code: LaterCode): () => void {
  const names = Object.keys(code) as (keyof LaterCode)[];
  const timer = setInterval(() => {
    const name = names.pop();
    if (name) void code[name];
    else clearInterval(timer);
  }, WARM_EVERY_MS);
  return () => clearInterval(timer);
}

/** Leaves the start to Home, then brings the other screens and the live connection. */
export function AfterFirstScreen(): ReactElement | null {
  const code = useLaterCode(useHomePainted());
  useEffect(() => code && warmUp(code), [code]);
  return code ? <code.LiveServices /> : null;
}
