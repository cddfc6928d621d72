/** The sales rate is taken over this many days, and a suggested reorder covers as many. */
export const SALES_WINDOW_DAYS = 30;
/** A reorder is suggested once stock will last no longer than this. */
export const REORDER_WITHIN_DAYS = 14;

export interface StockFacts {
  stock: number;
  lowStockThreshold: number;
  /** Units in placed orders, which reserve nothing. */
  demand: number;
  /** Units ordered in the sales window, cancelled orders aside. */
  recentlySold: number;
}

export interface StockOutlook {
  /** Whole days that what is left after the placed orders will last; null with no recent sales. */
  daysLeft: number | null;
  /** 0 when there is no need to reorder. */
  suggestedReorder: number;
}

export function stockOutlook({ stock, lowStockThreshold, demand, recentlySold }: StockFacts): StockOutlook {
  const free = stock - demand;
  const daysLeft =
    recentlySold > 0 ? Math.floor((Math.max(free, 0) * SALES_WINDOW_DAYS) / recentlySold) : null;
  const due = free <= lowStockThreshold || (daysLeft !== null && daysLeft <= REORDER_WITHIN_DAYS);
  // Enough to serve the placed orders, sell for another window and still be above the threshold.
  return { daysLeft, suggestedReorder: due ? recentlySold + lowStockThreshold + 1 - free : 0 };
}

export function countTooLow(counted: number, needed: number): string {
  return `Accepted orders need ${needed} of these, and the count is ${counted}. Count again, or cancel an order first.`;
}
