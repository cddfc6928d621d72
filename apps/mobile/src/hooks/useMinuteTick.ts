import { useEffect, useReducer } from 'react';

/** Draws the component again each minute, to keep waiting times current. Gives the number of ticks so far. */
export function useMinuteTick(): number {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 60_000);
    return () => clearInterval(timer);
  }, []);
  return ticks;
}
