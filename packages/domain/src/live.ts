/** What a `data:changed` event can name. An endpoint lists the topics that its answer depends on. */
export type Topic =
  | 'seller'
  | 'team'
  | 'products'
  | 'stock'
  | 'offers'
  | 'orders'
  | 'returns'
  | 'payments'
  | 'threads'
  | 'notifications';

export interface DataChanged {
  topics: Topic[];
}
