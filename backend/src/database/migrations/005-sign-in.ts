export default `
create table revoked_sessions (
  id text primary key,
  expires_at timestamptz not null
);

create table sign_in_failures (
  email_digest text collate "C",
  source text collate "C",
  failures integer not null,
  last_at timestamptz not null,
  blocked_until timestamptz,
  primary key (email_digest, source)
);
create index on sign_in_failures (source, last_at);

alter table users
  add column imported_digest text,
  -- A hash's algorithm and cost, without its salt: hashes of one kind take equally long.
  add column password_kind text collate "C" generated always as (
    case when password_hash like '$2%' then 'bcrypt' || substr(password_hash, 5, 2)
    else regexp_replace(password_hash, '([$][^$]*){2}$', '') end
  ) stored;
create index on users (password_kind);
`;
