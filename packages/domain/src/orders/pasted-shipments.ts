import { namedShipment, type NamedShipment } from './batches';

export interface PastedShipments {
  /** Each with the line that it was read from. */
  shipments: (NamedShipment & { line: string })[];
  /** The lines, counted from 1, that do not hold an order and a tracking number. */
  unreadable: number[];
}

/** Spaces separate only where nothing else does, and only once: carriers print tracking numbers in groups. */
function cellsOf(line: string): string[] {
  const separator = ['\t', ';', ','].find((candidate) => line.includes(candidate));
  const cells = separator ? line.split(separator) : (/^(\S+)\s+(.+)$/.exec(line)?.slice(1) ?? [line]);
  return cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

/** Reads rows of order, tracking number and optional carrier, as copied from a spreadsheet or typed. */
export function readPastedShipments(pasted: string): PastedShipments {
  const result: PastedShipments = { shipments: [], unreadable: [] };
  for (const [index, raw] of pasted.split(/\r\n|\r|\n/).entries()) {
    const line = raw.trim();
    if (!line) continue;
    const isFirst = result.shipments.length + result.unreadable.length === 0;
    if (isFirst && /^"?order\D*tracking\D*$/i.test(line)) continue;
    const [order, trackingNo, carrier, ...extra] = cellsOf(line);
    const read = namedShipment.safeParse({ order, trackingNo, carrier: carrier || undefined });
    if (read.success && !extra.some(Boolean)) result.shipments.push({ ...read.data, line });
    else result.unreadable.push(index + 1);
  }
  return result;
}
