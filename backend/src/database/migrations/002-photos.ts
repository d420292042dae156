export default `
create table photos (
  id text collate "C" primary key,
  event_id text collate "C" not null references events on delete cascade,
  photographer_id text collate "C" not null references users,
  number integer not null,
  sha256 text collate "C" not null,
  file_key text not null,
  width integer not null,
  height integer not null,
  bibs integer[] not null default '{}',
  tag_source text,
  status text not null,
  sold boolean not null default false,
  likes integer not null default 0,
  bravos integer not null default 0,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index photos_by_number on photos (event_id, number, id);
create index photos_by_hash on photos (event_id, sha256);

create table bravos (
  id text collate "C" primary key,
  photo_id text collate "C" not null references photos on delete cascade,
  event_id text collate "C" not null,
  photographer_id text collate "C" not null,
  created_at timestamptz not null
);
create index on bravos (photo_id);
create index on bravos (event_id, created_at, id) include (photographer_id, photo_id);

create table requests (
  id text collate "C" primary key,
  event_id text collate "C" not null references events on delete cascade,
  photo_id text collate "C" not null references photos on delete cascade,
  bib integer not null,
  kind text not null,
  email text not null,
  locale text,
  state text not null,
  created_at timestamptz not null
);
create index on requests (event_id, state, created_at);
create index on requests (photo_id);
`;
