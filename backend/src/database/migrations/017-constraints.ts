// One statement a table, so that each is read once.
export default `
alter table installation add primary key (currency);
alter table pairing add primary key (id);

alter table users
  add check (locale in ('en', 'fr'));

alter table events
  add check (start_date <= end_date),
  add check (visibility in ('public', 'unlisted')),
  add check (website_visibility in ('public', 'unlisted')),
  add check (runner_count >= 0);

alter table members
  add check (role in ('photographer', 'organizer'));

alter table runners
  add check (bib >= 0);

alter table photos
  add check (status in ('processing', 'online', 'deleted')),
  add check (tag_source in ('ai', 'hand')),
  add constraint photos_counts_check check (likes >= 0 and bravos >= 0),
  add constraint photos_size_check check (width > 0 and height > 0);

alter table bib_marks
  add check (source in ('reader', 'website', 'hand', 'inherited')),
  add check (verdict in ('present', 'absent', 'sure', 'likely', 'doubtful'));

alter table bravos
  add foreign key (event_id) references events on delete cascade,
  add foreign key (photographer_id) references users;

alter table face_scans
  add foreign key (event_id) references events on delete cascade;

alter table faces
  add foreign key (event_id) references events on delete cascade;

alter table requests
  add check (kind in ('thats_me', 'add_to_pack')),
  add check (state in ('pending', 'approved', 'rejected', 'resolved_by_staff')),
  add check (outcome in ('tagged', 'sold', 'added_to_pack')),
  add check (locale in ('en', 'fr')),
  add check (bib >= 0);

alter table orders
  add check (type in ('pack', 'single', 'topup')),
  add check (source in ('gallery', 'search', 'invite')),
  add constraint orders_amounts_check check (gross >= 0 and commission >= 0 and fees >= 0);

alter table refunds
  add check (net > 0);

alter table ledger
  add foreign key (event_id) references events on delete cascade,
  add check (kind in ('sale', 'refund')),
  add constraint ledger_amounts_check check (kind <> 'sale' or net = gross - commission - fees),
  add constraint ledger_counts_check check (photos >= 0 and weight >= 0);

alter table courses
  add constraint courses_paces_check check (pace > 0 and fastest_pace > 0 and slowest_pace > 0);

alter table spots
  add constraint spots_place_check check (lat between -90 and 90 and lng between -180 and 180);

alter table location_shares
  add constraint location_shares_place_check check ((lat is null) = (lng is null));
`;
