import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import { newId } from '../ids';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const SMTP_TIMEOUT_MS = 10_000;

async function keepAsFile(dataDir: string, mail: Mail & { from: string }): Promise<void> {
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const { message } = await composer.sendMail(mail);
  const folder = path.join(dataDir, 'mail');
  const file = path.join(folder, newId());
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Whoever watches the folder never sees half a message.
  await writeFile(`${file}.part`, message, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.eml`);
}

/** Sends over SMTP_URL or, without one, writes DATA_DIR/mail/*.eml, named in the order of sending. */
export async function sendMail(settings: Settings, mail: Mail): Promise<void> {
  const message = { ...mail, from: settings.MAIL_FROM };
  if (!settings.SMTP_URL) return keepAsFile(settings.DATA_DIR, message);
  const url = new URL(settings.SMTP_URL);
  // Given a URL, nodemailer reads its options from there alone.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  await createTransport(url.href).sendMail(message);
}
