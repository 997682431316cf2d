// An item of a report or packet is `{ itemType, itemId }` with its `card` or its `activity`.

export function createCardItem(card) {
  return { itemType: 'card', itemId: card.id, card };
}

export function createActivityItem(activity) {
  return { itemType: 'activity', itemId: activity.id, activity };
}

export function listItemPhotos({ card, activity }) {
  return card ? card.photos : activity.events.flatMap((event) => event.photos);
}

/** Returns a copy of `item` with `mapPhotos(photos)` as the photos of its card or of each event. */
export function mapItemPhotos(item, mapPhotos) {
  const mapOwner = (owner) => ({ ...owner, photos: mapPhotos(owner.photos) });
  return item.card
    ? { ...item, card: mapOwner(item.card) }
    : { ...item, activity: { ...item.activity, events: item.activity.events.map(mapOwner) } };
}
