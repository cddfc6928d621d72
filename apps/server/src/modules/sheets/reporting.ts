import { formatAmount } from '@seller-console/domain';
import { SHEET_LIMITS, type ImportReport, type RowChange } from '@seller-console/domain/sheets';
import { excerpt } from './headings';
import type { Step } from './planning';
import type { Detail, Details } from './stamps';

function describeStep({ row, sku, before, after, changed, delta }: Step, currency: string): RowChange {
  const show = (details: Details, detail: Detail): string =>
    detail === 'unitPrice' ? formatAmount(details.unitPrice, currency) : excerpt(String(details[detail]));
  const details: Detail[] = before ? changed : ['unitPrice', 'category'];
  const fields: RowChange['fields'] = details.map((field) => ({
    field,
    from: before ? show(before, field) : null,
    to: show(after, field),
  }));
  if (!before || delta !== 0) {
    fields.push({
      field: 'stock',
      from: before ? String(before.stock) : null,
      to: String((before?.stock ?? 0) + delta),
    });
  }
  return { row, action: before ? 'update' : 'create', sku, name: after.name, fields };
}

export function describeSteps(
  steps: Step[],
  currency: string,
): Omit<ImportReport, 'rejected' | 'needsDecimalMark' | 'layout'> {
  const created = steps.filter((step) => !step.before);
  const updated = steps.filter((step) => step.before && (step.changed.length > 0 || step.delta !== 0));
  const listed = [created, updated].flatMap((group) => group.slice(0, SHEET_LIMITS.listed));
  return {
    created: created.length,
    updated: updated.length,
    unchanged: steps.length - created.length - updated.length,
    changes: listed.map((step) => describeStep(step, currency)),
    notices: steps
      .flatMap(({ row, notices }) => notices.map((message) => ({ row, message })))
      .slice(0, SHEET_LIMITS.listed),
    repeatedCounts: steps.filter((step) => step.repeatedCount).length,
  };
}
