import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** The messages that a server without SMTP_URL wrote for one address, oldest first. */
export async function mailFor(dataDir: string, address: string): Promise<string[]> {
  const folder = path.join(dataDir, 'mail');
  const names = (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort();
  const messages = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
  return messages.filter((message) => message.includes(`To: ${address}\r\n`));
}

export function codeIn(messages: string[]): string {
  return [...messages.join().matchAll(/Your code is (\d+)/g)].at(-1)![1]!;
}
