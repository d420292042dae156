import sql from 'sql-template-tag';

/** Other people have a share in a race when its sums, `race`, are not the user's `own`. */
export const IS_TEAM = sql`(race.sales, race.net) <> (coalesce(own.sales, 0), coalesce(own.net, 0))`;
