/** Returns the rows `ids` of `table`, in that order, each with `groupName` and `subgroupName`. */
export function getRowsWithGroupNames(database, table, ids) {
  return database.getRows(
    `SELECT item.*, groups.name AS groupName, subgroups.name AS subgroupName
     FROM json_each(?) AS ids
     CROSS JOIN ${table} AS item ON item.id = ids.value
     LEFT JOIN groups ON groups.id = item.groupId
     LEFT JOIN subgroups ON subgroups.id = item.subgroupId
     ORDER BY ids.key`,
    [ids],
  );
}
