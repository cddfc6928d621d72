/** Browser tabs share their storage. Without this, one tab would overwrite the replies that another queued. */
export function onWrittenElsewhere(name: string, handler: () => void): () => void {
  const listener = ({ key }: StorageEvent): void => void (key?.endsWith(`:${name}`) && handler());
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
