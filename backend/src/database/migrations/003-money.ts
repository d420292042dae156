export default `
create table orders (
  id text collate "C" primary key,
  event_id text collate "C" not null references events on delete cascade,
  created_at timestamptz not null,
  type text not null,
  gross bigint not null,
  commission bigint not null,
  fees bigint not null,
  payment_method text not null,
  source text not null,
  photo_ids text[] not null,
  request_ids text[] not null,
  bib integer,
  buyer_id text
);
create index on orders (event_id, bib);

create table refunds (
  id text collate "C" primary key,
  order_id text collate "C" not null references orders on delete cascade,
  created_at timestamptz not null,
  net bigint not null
);
create index on refunds (order_id);

-- One row per sale or refund and owner. The owner '*' holds the whole event's.
create table ledger (
  kind text collate "C",
  id text collate "C",
  owner text collate "C",
  order_id text collate "C" not null references orders on delete cascade,
  event_id text collate "C" not null,
  at timestamptz not null,
  gross bigint not null,
  commission bigint not null,
  fees bigint not null,
  net bigint not null,
  photos integer not null,
  weight integer not null,
  primary key (kind, id, owner)
);
create index on ledger (order_id);
create index on ledger (event_id, owner, at, kind, id);

-- Running sums of the ledger and of bravos, so that no screen reads row by row.
create table ledger_quarters (
  event_id text collate "C" references events on delete cascade,
  owner text collate "C",
  at timestamptz,
  sales integer not null default 0,
  photos integer not null default 0,
  gross bigint not null default 0,
  commission bigint not null default 0,
  fees bigint not null default 0,
  net bigint not null default 0,
  refund_count integer not null default 0,
  bravos integer not null default 0,
  primary key (event_id, owner, at)
) with (fillfactor = 70);
create index on ledger_quarters (owner, at) where owner <> '*';

create table ledger_totals (
  event_id text collate "C" references events on delete cascade,
  owner text collate "C",
  type text,
  payment_method text,
  source text,
  sales integer not null,
  photos integer not null,
  gross bigint not null,
  commission bigint not null,
  fees bigint not null,
  net bigint not null,
  new_buyers integer not null,
  primary key (event_id, owner, type, payment_method, source)
) with (fillfactor = 70);
create index on ledger_totals (owner) where owner <> '*';

create table ledger_buyers (
  event_id text collate "C" references events on delete cascade,
  owner text collate "C",
  buyer text collate "C",
  primary key (event_id, owner, buyer)
);
`;
