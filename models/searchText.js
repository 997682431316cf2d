const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Folds case and accents. The search index and every query use the same folding. */
export function foldSearchText(text) {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toUpperCase();
}
