export default `
create table pairing (
  id uuid not null default gen_random_uuid(),
  has_folder boolean not null default false,
  secrets text[] not null
);
-- A database has a currency once an API has started on it, and that start made these secrets.
insert into pairing (secrets)
select case when currency = '' then '{}'::text[]
  else '{token-secret,link-secret,device-key-secret,throttle-secret,website-key}' end
from installation;

do $$ begin
  if to_regclass('pgboss.queue') is not null then
    update pairing set secrets = array_append(secrets, 'webhook-secret')
    where exists (select from pgboss.queue where name = 'webhook');
  end if;
end $$;
`;
