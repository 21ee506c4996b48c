// One page of an ordered query. It reads one row more, to learn if another follows.
export const readPage = async (query, {offset, limit}) => {
  const rows = await query
    .offset(offset)
    .limit(limit + 1)
    .execute();
  return {
    rows: rows.slice(0, limit),
    nextOffset: rows.length > limit ? offset + limit : null,
  };
};
