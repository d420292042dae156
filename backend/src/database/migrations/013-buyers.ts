export default `
create index on orders (buyer_id, event_id, bib) where buyer_id is not null and bib is not null;

-- Who a buyer counts as. An id that came without a bib is a runner whose bib came with that id
-- in the same race: one that this owner has sold to if there is one, and else the lowest.
create function buyer_counted_as(race text, seller text, buyer text) returns text language plpgsql stable as $$
begin
  if not starts_with(buyer, 'buyer:') then return buyer; end if;
  return coalesce((
    select 'bib:' || o.bib from orders o
    where o.buyer_id = substr(buyer, 7) collate "default" and o.event_id = race collate "C" and o.bib is not null
    order by (
      select true from ledger_buyers b
      where b.event_id = race collate "C" and b.buyer = 'bib:' || o.bib and b.owner = seller collate "C"
    ) nulls last, o.bib
    limit 1), buyer);
end $$;

alter table ledger_buyers
  drop constraint ledger_buyers_pkey,
  add primary key (buyer, event_id, owner),
  add counted_as text collate "C";
update ledger_buyers set counted_as = buyer_counted_as(event_id, owner, buyer);
create index on ledger_buyers (counted_as, event_id, owner);

-- The running count of distinct counted_as. It falls when two buyers turn out to be one.
create table ledger_buyer_counts (
  event_id text collate "C" references events on delete cascade,
  owner text collate "C",
  buyers integer not null,
  primary key (event_id, owner)
) with (fillfactor = 70);
insert into ledger_buyer_counts
select event_id, owner, count(distinct counted_as) from ledger_buyers group by 1, 2;

alter table ledger_totals drop new_buyers;
`;
