// A condition is `{ sql, params }`: a boolean SQL expression and the values of its `?` placeholders.

/** Returns the condition that holds if all `conditions` do. It skips falsy entries. */
export function joinWithAnd(conditions) {
  return joinConditions(conditions, ' AND ', 'TRUE');
}

/** Returns the condition that holds if any of `conditions` does. It skips falsy entries. */
export function joinWithOr(conditions) {
  return joinConditions(conditions, ' OR ', 'FALSE');
}

function joinConditions(entries, operator, emptySql) {
  const conditions = entries.filter(Boolean);
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(operator) || emptySql,
    params: conditions.flatMap(({ params }) => params),
  };
}
