import * as z from 'zod';
import { endpoint } from '../endpoint';
import { flag, id } from '../fields';

export const SHEET_LIMITS = {
  bytes: 10 * 2 ** 20,
  rows: 25_000,
  columns: 250,
  unpackedBytes: 50 * 2 ** 20,
  /** How many changes and notices a report lists. Rejected rows are all listed. */
  listed: 1000,
} as const;

export const sheetField = z.enum([
  'sku',
  'name',
  'unitPrice',
  'stock',
  'category',
  'description',
  'moq',
  'lowStockThreshold',
]);
export type SheetField = z.infer<typeof sheetField>;

/** For each field, its column's heading or position from 0; null leaves the field out. */
export const columnChoices = z.partialRecord(sheetField, z.union([z.string(), z.int().min(0), z.null()]));
export type ColumnChoices = z.infer<typeof columnChoices>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Give JSON such as {"sku": "Article no."}.' });
    return z.NEVER;
  }
}

export const importOptions = z.object({
  columns: z.string().transform(parseJson).pipe(columnChoices).optional(),
  /** For numbers such as 1.234, where the sheet itself does not settle it. */
  decimalMark: z.enum(['.', ',']).optional(),
  /** Applies counts that an earlier import has already applied. */
  recount: flag.optional(),
  /** Names this import in `sheet:progress` events. */
  importId: id.optional(),
});
export type ImportOptions = z.output<typeof importOptions>;

/** Also the `details` of a `columns_needed` refusal. */
export const sheetLayoutSchema = z.object({
  headings: z.array(z.object({ title: z.string(), sample: z.string() })),
  columns: z.partialRecord(sheetField, z.number()),
});
export type SheetLayout = z.infer<typeof sheetLayoutSchema>;

const rowMessage = z.object({ row: z.number(), message: z.string() });
export type RowMessage = z.infer<typeof rowMessage>;

const rowChange = z.object({
  row: z.number(),
  action: z.enum(['create', 'update']),
  sku: z.string(),
  name: z.string(),
  fields: z.array(z.object({ field: sheetField, from: z.string().nullable(), to: z.string() })),
});
export type RowChange = z.infer<typeof rowChange>;

export const importReportSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  rejected: z.array(rowMessage),
  changes: z.array(rowChange),
  /** Rows that are taken, but not quite as written. */
  notices: z.array(rowMessage),
  /** Counts left alone because an earlier import applied them. */
  repeatedCounts: z.number(),
  /** Whether `decimalMark` would settle some rejected rows. */
  needsDecimalMark: z.boolean(),
  layout: sheetLayoutSchema,
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const SHEET_PROGRESS = 'sheet:progress';
export interface SheetProgress {
  importId: string;
  done: number;
  total: number;
}

export const sheetApi = {
  import: endpoint({
    method: 'POST',
    path: '/products/import',
    summary: 'Create and update products and stock from a CSV or XLSX file; `dryRun` stores nothing',
    access: 'owner',
    query: z.object({ dryRun: flag.optional() }),
    body: importOptions,
    upload: { maxFiles: 1, maxBytes: SHEET_LIMITS.bytes },
    response: importReportSchema,
    topics: ['products', 'stock'],
  }),
  export: endpoint({
    method: 'GET',
    path: '/products/export',
    summary: 'Products and stock as a CSV file that imports back, applying only what was changed in it',
    access: 'member',
    produces: 'text/csv',
  }),
};
