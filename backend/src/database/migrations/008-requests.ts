export default `
-- An order's own photo_ids stay as the website sent them, so that its repeats still match.
alter table requests add pack_order_id text collate "C" references orders on delete set null;
create index on requests (pack_order_id) where pack_order_id is not null;

drop index requests_event_id_state_created_at_idx;
create index on requests (event_id, state, created_at, id);

create index orders_by_request on orders using gin (request_ids) with (fastupdate = off) where request_ids <> '{}';
`;
