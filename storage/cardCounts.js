export async function countCards(database) {
  const { cardCount } = await database.getRow('SELECT count(*) AS cardCount FROM cards');
  return cardCount;
}

export async function countOtherDayCards(database, localDate) {
  const { cardCount } = await database.getRow(
    'SELECT count(*) AS cardCount FROM cards WHERE localDate <> ?',
    [localDate],
  );
  return cardCount;
}
