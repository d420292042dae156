export default `
-- What the website last sent, to tell its repeats from its changes.
alter table events add website_visibility text;
create index on events (id) where visibility = 'public';

alter table photos add purged boolean not null default false;
create index photos_to_purge on photos (deleted_at) where status = 'deleted' and file_key <> '';

-- One index for each view of the grid, so that a page reads only its own rows.
create index photos_shown on photos (event_id, number, id) where status <> 'deleted';
create index photos_no_bib on photos (event_id, number, id) where status <> 'deleted' and bibs = '{}';
create index photos_sold on photos (event_id, number, id) where status <> 'deleted' and sold;
create index photos_unsold on photos (event_id, number, id) where status <> 'deleted' and not sold;
create index photos_liked on photos (event_id, number, id) where status <> 'deleted' and likes > 0;
create index photos_applauded on photos (event_id, number, id) where status <> 'deleted' and bravos > 0;
create index photos_by_hand on photos (event_id, number, id) where status <> 'deleted' and tag_source = 'hand';
create index photos_by_ai on photos (event_id, number, id) where status <> 'deleted' and tag_source = 'ai';

-- Every race has a bib 412, so the event is part of the key.
create function bib_keys(event_id text, bibs integer[]) returns text[]
  language sql immutable parallel safe
  as $$ select array(select event_id || ':' || bib from unnest(bibs) bib) $$;
create index photos_by_bib_key on photos using gin (bib_keys(event_id, bibs)) with (fastupdate = off);

create table likes (
  id text collate "C" primary key,
  photo_id text collate "C" not null references photos on delete cascade,
  withdrawn boolean not null default false
);
create index on likes (photo_id);

-- Photos that are not deleted, kept by the triggers below.
create table photo_counts (
  event_id text collate "C" references events on delete cascade,
  photographer_id text collate "C",
  photos integer not null,
  primary key (event_id, photographer_id)
) with (fillfactor = 70);

-- Counts are locked in key order, so that two writers cannot deadlock.
create function count_photos() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into photo_counts as c
    select event_id, photographer_id, count(*) from added where status <> 'deleted' group by 1, 2 order by 1, 2
    on conflict (event_id, photographer_id) do update set photos = c.photos + excluded.photos;
  elsif tg_op = 'UPDATE' then
    insert into photo_counts as c
    select event_id, photographer_id, sum(step) from (
      select event_id, photographer_id, 1 as step from added where status <> 'deleted'
      union all
      select event_id, photographer_id, -1 from removed where status <> 'deleted'
    ) steps group by 1, 2 having sum(step) <> 0 order by 1, 2
    on conflict (event_id, photographer_id) do update set photos = c.photos + excluded.photos;
  else
    update photo_counts c set photos = c.photos - gone.count
    from (select event_id, photographer_id, count(*) from removed where status <> 'deleted' group by 1, 2) gone
    where (c.event_id, c.photographer_id) = (gone.event_id, gone.photographer_id);
  end if;
  return null;
end $$;
create trigger count_inserted after insert on photos
  referencing new table as added for each statement execute function count_photos();
create trigger count_updated after update on photos
  referencing old table as removed new table as added for each statement execute function count_photos();
create trigger count_deleted after delete on photos
  referencing old table as removed for each statement execute function count_photos();
`;
