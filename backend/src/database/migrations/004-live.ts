export default `
create table live_events (
  seq bigint generated always as identity primary key,
  type text not null,
  topic text,
  event_id text collate "C" not null,
  subject_id text collate "C" not null,
  logged_at timestamptz not null default now()
);
`;
