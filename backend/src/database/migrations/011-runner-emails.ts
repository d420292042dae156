export default `
-- Who runs under the bib: [{email, locale}], both optional. A relay has several.
alter table runners add column people jsonb not null default '[{}]';
update runners set people = jsonb_build_array(jsonb_strip_nulls(jsonb_build_object('email', email, 'locale', locale)));
alter table runners drop column email, drop column locale;
`;
