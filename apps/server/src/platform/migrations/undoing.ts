/** Takes an empty database back by one format, so that an older backup can be loaded into it and migrated. */
export const UNDOING: Record<string, string> = {
  '0002': `
drop table search_entries;
drop function search_scope, utc_year, suffixes, suffix_query cascade;
drop index order_lines_by_time;
alter table orders drop column needed_products, drop column needed_units;
create index orders_by_text on orders using gin ((number::text || ' ' || search_key) gin_trgm_ops);
create index returns_search on returns using gin (search_text gin_trgm_ops);
create index messages_search on messages using gin (seller_id, search_key gin_trgm_ops);
`,
};
