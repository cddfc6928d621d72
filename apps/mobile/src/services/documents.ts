import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

export async function saveCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // Decoding the answer dropped the byte order mark, which Excel needs.
  file.write(text.replace(/^\uFEFF?/, '\uFEFF'));
  await Sharing.shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** Takes the result of `printablePage`. */
export async function printPage(page: string): Promise<void> {
  await Print.printAsync({ html: page });
}
