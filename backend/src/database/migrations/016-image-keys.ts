// Earlier photos get no key: their originals were not kept.
export default `
alter table photos add image_key text collate "C";
create index photos_by_image_key on photos (event_id, image_key) where image_key is not null;
`;
