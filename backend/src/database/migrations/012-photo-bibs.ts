export default `
-- What each source says of a bib on a photo. photos.bibs is derived from these.
create table bib_marks (
  photo_id text collate "C" references photos on delete cascade,
  bib integer,
  source text,
  verdict text not null,
  confidence real,
  seq bigint generated always as identity,
  primary key (photo_id, bib, source)
);
insert into bib_marks (photo_id, bib, source, verdict)
select id, bib, case tag_source when 'hand' then 'hand' else 'inherited' end, 'present'
from photos, unnest(bibs) bib
on conflict do nothing;

-- Photos whose reads were not kept.
create table photos_to_reread (
  photo_id text collate "C" primary key references photos on delete cascade,
  by_hand boolean not null,
  due_at timestamptz,
  failed boolean not null default false
);
create index on photos_to_reread (due_at) where due_at is not null and not failed;
insert into photos_to_reread (photo_id, by_hand)
select id, tag_source is not distinct from 'hand' from photos
where not exists (select from unread_photos where photo_id = id);

-- The start lists that they were read under, to tell what the reader gave them from what people did.
create table inherited_start_lists (
  event_id text collate "C" primary key references events on delete cascade,
  bibs integer[] not null
);
insert into inherited_start_lists select event_id, array_agg(bib) from runners group by event_id;

-- The bibs of the start list that was last applied, to tell a repeat from a change.
create function start_list_digest(event text) returns bytea
  language sql stable
  as $$ select sha256(string_agg(int4send(bib), '' order by bib)) from runners where event_id = event $$;
alter table events add start_list_digest bytea;
update events set start_list_digest = start_list_digest(id);
`;
