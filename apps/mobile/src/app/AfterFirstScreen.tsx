import { homeApi } from '@seller-console/domain/home';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useApi } from '@/hooks/useApi';
import { useLaterCode, type LaterCode } from './deferred';

/** A browser runs a module when it is first read. Reading one at a time keeps that from delaying a tap. */
function warmUp(code: LaterCode): () => void {
  const names = Object.keys(code) as (keyof LaterCode)[];
  const timer = setInterval(() => code[names.pop() as keyof LaterCode] ?? clearInterval(timer), 20);
  return () => clearInterval(timer);
}

/** Leaves the start to Home, then brings the other screens and the live connection. */
export function AfterFirstScreen(): ReactElement | null {
  const restoring = useIsRestoring();
  const { isLoading } = useApi(homeApi.get, {});
  const code = useLaterCode(useAfterPaint(!restoring && !isLoading));
  useEffect(() => code && warmUp(code), [code]);
  return code ? <code.LiveServices /> : null;
}
