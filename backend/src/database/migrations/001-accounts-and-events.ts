export default `
create table installation (currency text not null);
insert into installation values ('');

create table users (
  id text collate "C" primary key,
  email text not null,
  display_name text not null,
  locale text not null,
  password_hash text,
  is_demo boolean not null default false,
  token_epoch integer not null default 0
);
create unique index users_email on users (email) where not is_demo;

create table events (
  id text collate "C" primary key,
  name text not null,
  start_date date not null,
  end_date date not null,
  time_zone text not null,
  ends_at timestamptz not null,
  visibility text not null,
  gallery_url text not null,
  face_matching boolean not null default false,
  runner_count integer not null default 0
);

create table members (
  event_id text collate "C" references events on delete cascade,
  user_id text collate "C" references users on delete cascade,
  role text not null,
  primary key (event_id, user_id)
);
create index on members (user_id);

create table runners (
  event_id text collate "C" references events on delete cascade,
  bib integer,
  email text,
  locale text,
  primary key (event_id, bib)
);
`;
