import type { Minor } from '../money';

export const FORECAST_LOOKS_BACK = 8;
export const FORECAST_NEEDS_PERIODS = 3;

/**
 * Sales for the running period and the next, on the least-squares line through the last finished periods,
 * or null where there is not enough data. `series` ends with the running period. Periods before the first
 * sale are left out of the fit; `soldEarlier` says that it came before the series began.
 */
export function forecastSales(series: readonly Minor[], soldEarlier: boolean): [Minor, Minor] | null {
  const lookedAt = series.slice(-FORECAST_LOOKS_BACK - 1);
  if (lookedAt.filter((sales) => sales > 0).length < FORECAST_NEEDS_PERIODS) return null;
  const firstSale = soldEarlier ? 0 : series.findIndex((sales) => sales > 0);
  const fitted = series.slice(firstSale, -1).slice(-FORECAST_LOOKS_BACK);
  return [project(fitted, 1), project(fitted, 2)];
}

/** In whole numbers throughout, so that the only rounding is the last, half up. */
function project(values: readonly Minor[], periodsAhead: number): Minor {
  const count = BigInt(values.length);
  // Twice a period's distance from the middle one, which is whole for any count.
  const position = (index: number): bigint => 2n * BigInt(index) - (count - 1n);
  let [total, weighted, spread] = [0n, 0n, 0n];
  values.forEach((value, index) => {
    total += BigInt(value);
    weighted += BigInt(value) * position(index);
    spread += position(index) * position(index);
  });
  const numerator = total * spread + count * weighted * position(values.length - 1 + periodsAhead);
  const denominator = count * spread;
  return numerator <= 0n ? 0 : Number((2n * numerator + denominator) / (2n * denominator));
}
