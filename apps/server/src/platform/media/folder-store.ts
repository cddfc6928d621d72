import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './store';

async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function folderStore(dataDir: string): MediaStore {
  const folder = path.join(dataDir, 'media');
  return {
    // Written aside and renamed, so that a crash leaves the whole file or none of it.
    async put(key, bytes) {
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushFolder(dataDir);
      const draft = path.join(folder, `${randomUUID()}.part`);
      await writeFile(draft, bytes, { mode: 0o600, flush: true });
      await rename(draft, path.join(folder, key));
      await flushFolder(folder);
    },
    get: (key) => readFile(path.join(folder, key)),
  };
}
