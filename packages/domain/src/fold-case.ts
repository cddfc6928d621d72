/** The form in which text is compared and searched, whatever the database's locale. */
export function foldCase(value: string): string {
  return value.normalize('NFC').toLowerCase();
}
