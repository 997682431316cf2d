import { normalizeSpaces } from '../names';

export const MAX_COMPANY_DETAILS_LENGTH = 300;
const MAX_DETAIL_LINE_COUNT = 6;

/** A logo is a JPEG of `logoWidth` by `logoHeight` pixels. */
export const NO_LOGO = { logoId: null, logoWidth: null, logoHeight: null };

/** `companyDetails` has one detail on each line. */
export const EMPTY_LETTERHEAD = { companyName: '', companyDetails: '', ...NO_LOGO };

/** Returns the printed lines of `companyDetails`. Lines past the sixth continue the sixth. */
export function listDetailLines(companyDetails) {
  const lines = companyDetails
    .split(/[\r\n]/)
    .map(normalizeSpaces)
    .filter(Boolean);
  const lastIndex = MAX_DETAIL_LINE_COUNT - 1;
  return [...lines.slice(0, lastIndex), lines.slice(lastIndex).join(' · ')].filter(Boolean);
}

export function getLogoDirectoryUri(fileSystem) {
  return `${fileSystem.documentDirectory}letterhead/`;
}

export function getLogoUri(fileSystem, logoId) {
  return `${getLogoDirectoryUri(fileSystem)}${logoId}.jpg`;
}
