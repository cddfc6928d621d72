import { Presets, SingleBar } from 'cli-progress';

export interface Progress {
  update(done: number, total: number): void;
  stop(): void;
}

/** A bar in a terminal, and a line every few seconds in a log. It appears with its first update. */
export function progressBar(label: string): Progress {
  const format = `${label.padEnd(9)} {bar} {percentage}% | {value}/{total} | {duration_formatted}`;
  const bar = new SingleBar(
    { format, barsize: 30, noTTYOutput: true, notTTYSchedule: 5000, stream: process.stdout },
    Presets.shades_classic,
  );
  let started = false;
  return {
    update(done, total) {
      if (!started) bar.start(total, done);
      started = true;
      bar.setTotal(total);
      bar.update(done);
    },
    stop: () => bar.stop(),
  };
}
