export default `
create table unread_photos (
  photo_id text collate "C" primary key references photos on delete cascade
);

create table face_scans (
  photo_id text collate "C" primary key references photos on delete cascade,
  event_id text collate "C" not null,
  failed boolean not null
);
create index on face_scans (event_id);

create table faces (
  id text collate "C" primary key,
  photo_id text collate "C" not null references face_scans on delete cascade,
  event_id text collate "C" not null,
  box jsonb not null,
  descriptor bytea not null
);
create index on faces (photo_id);
create index on faces (event_id, id);
`;
