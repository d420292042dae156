export default `
create table revoked_sessions (
  id text primary key,
  expires_at timestamptz not null
);
`;
