export default `
create table courses (
  event_id text collate "C" references events on delete cascade,
  id text collate "C",
  name text,
  polyline jsonb not null,
  kms jsonb not null,
  south double precision not null,
  west double precision not null,
  north double precision not null,
  east double precision not null,
  start_time timestamptz not null,
  pace double precision not null,
  fastest_pace double precision not null,
  slowest_pace double precision not null,
  primary key (event_id, id)
);

create table spots (
  event_id text collate "C" references events on delete cascade,
  id text collate "C",
  name text not null,
  day date not null,
  lat double precision not null,
  lng double precision not null,
  assignee_id text collate "C",
  position integer not null,
  primary key (event_id, id),
  foreign key (event_id, assignee_id) references members on delete set null (assignee_id)
);

create table plan_edits (
  event_id text collate "C" references events on delete cascade,
  id text collate "C",
  conflicts text[] not null,
  primary key (event_id, id)
);

create table street_photos (
  event_id text collate "C" references events on delete cascade,
  id text collate "C",
  lat double precision not null,
  lng double precision not null,
  file_key text not null,
  sha256 text,
  primary key (event_id, id)
);
create index on street_photos (file_key);

create table runner_positions (
  event_id text collate "C" references events on delete cascade,
  bib integer,
  at timestamptz,
  lat double precision not null,
  lng double precision not null,
  primary key (event_id, bib, at)
);

-- A stopped share keeps only its time, so that a late position cannot revive it.
create table location_shares (
  event_id text collate "C",
  user_id text collate "C",
  lat double precision,
  lng double precision,
  at timestamptz not null,
  session_id text,
  token_epoch integer,
  primary key (event_id, user_id),
  foreign key (event_id, user_id) references members on delete cascade
);
`;
