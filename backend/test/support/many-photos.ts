/**
 * Rows without files, for paging and benchmarks. Whatever their number, the same hundred
 * or so are spread through the event for each rare filter, and each bib is on ten.
 */
export function addPhotos(execute, { eventId, userId }, count) {
  return execute(
    `with made as (insert into photos
       (id, event_id, photographer_id, number, sha256, file_key, width, height, status, created_at,
        bibs, tag_source, sold, likes, bravos)
     select $1 || '-' || n, $1, $2, n, md5(n::text), 'none', 64, 48, 'online', now(),
       case when n % step = 0 then '{}' else array[n % ($3 / 10)] end,
       case n % step when 0 then null when 1 then 'hand' else 'ai' end,
       n % step = 2, (n % step = 3)::integer, (n % step = 4)::integer
     from generate_series(1, $3::integer) n, greatest($3::integer / 100, 5) step
     returning id, bibs, tag_source = 'hand' as by_hand)
     insert into bib_marks (photo_id, bib, source, verdict)
     select id, bib, case when by_hand then 'hand' else 'reader' end, case when by_hand then 'present' else 'sure' end
     from made, unnest(bibs) bib`,
    [eventId, userId, count],
  );
}
