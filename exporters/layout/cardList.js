/** A shorter report prints no card list. */
export const MIN_CARD_LIST_COUNT = 6;
