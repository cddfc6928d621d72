/** A phone has no page to reload or close. */
export function guardPage(): () => void {
  return () => undefined;
}
