export default `
alter table requests
  add decided_by text collate "C" references users on delete set null,
  add decided_in_session text,
  add outcome text,
  add notices text[] not null default '{}';

-- Until now every approved add_to_pack marked its photo sold, and its runner was told so.
update requests set outcome = case
  when kind = 'thats_me' then 'tagged' when pack_order_id is null then 'sold' else 'added_to_pack' end
where state = 'approved';

create index on requests (event_id, bib);
`;
