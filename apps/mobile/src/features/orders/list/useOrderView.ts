import { orderFilter, type OrderFilter, type OrderStatus } from '@seller-console/domain/orders';
import { useSearch, type Search } from '@/hooks/useSearch';
import { useParams, useSetParams } from '@/services/navigation';

export const SEGMENTS = ['placed', 'processing', 'shipped', 'delivered', 'cancelled', 'all'] as const;
export type Segment = OrderStatus | 'all';
export type Narrowing = Pick<OrderFilter, 'from' | 'to' | 'country'>;

export const NO_NARROWING: Narrowing = { from: undefined, to: undefined, country: undefined };

/** Which orders the list shows. All but the search text is in the URL. */
export interface OrderView {
  segment: Segment;
  search: Search['field'];
  filter: OrderFilter;
  /** Changes whenever the filter does. */
  key: string;
  openId: string | undefined;
  showSegment(segment: Segment): void;
  narrow(narrowing: Narrowing): void;
  setOpenId(id: string | undefined): void;
}

export function useOrderView(): OrderView {
  const params = useParams<'Orders'>();
  const setParams = useSetParams<'Orders'>();
  const { q, field: search } = useSearch();
  const segment = SEGMENTS.find((name) => name === params.status) ?? 'placed';
  const valid = (name: keyof Narrowing) => orderFilter.shape[name].safeParse(params[name]).data;
  const filter = {
    status: segment === 'all' ? undefined : segment,
    q: q || undefined,
    from: valid('from'),
    to: valid('to'),
    country: valid('country'),
  };
  return {
    segment,
    search,
    filter,
    key: JSON.stringify(filter),
    openId: params.id,
    showSegment: (status) => setParams({ status, id: undefined }),
    narrow: (narrowing) => setParams({ ...narrowing, id: undefined }),
    setOpenId: (id) => setParams({ id }),
  };
}
