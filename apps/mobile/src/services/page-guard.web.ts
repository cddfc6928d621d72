/** Makes the browser ask before the page is reloaded or closed, until the function given is called. */
export function guardPage(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
