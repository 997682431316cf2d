/** A logo is a JPEG of `logoWidth` by `logoHeight` pixels. */
export const NO_LOGO = { logoId: null, logoWidth: null, logoHeight: null };

/** `companyDetails` has one detail on each line. */
export const EMPTY_LETTERHEAD = { companyName: '', companyDetails: '', ...NO_LOGO };

export function getLogoDirectoryUri(fileSystem) {
  return `${fileSystem.documentDirectory}letterhead/`;
}

export function getLogoUri(fileSystem, logoId) {
  return `${getLogoDirectoryUri(fileSystem)}${logoId}.jpg`;
}
