/** Merges named query results into one, whose data has the same names once every result is known. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const isLoaded = queries.every(query => query.data !== undefined);
  return {
    data: isLoaded
      ? Object.fromEntries(Object.entries(queriesByName).map(([name, query]) => [name, query.data]))
      : undefined,
    error: queries.find(query => query.error)?.error ?? null,
    retry: () => queries.filter(query => query.error).forEach(query => query.retry()),
  };
}
