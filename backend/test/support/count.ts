/** How many rows `from` (a table and its conditions) holds. */
export const count = async (api, from) =>
  (await api.db.execute(`select count(*) from ${from}`)).rows[0].count;
