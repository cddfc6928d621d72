/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onWrittenElsewhere(_name: string, _handler: () => void): () => void {
  return () => undefined;
}
