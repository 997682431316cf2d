/** `companyDetails` has one detail on each line. The logo is a JPEG of that pixel size. */
export const EMPTY_LETTERHEAD = {
  companyName: '',
  companyDetails: '',
  logoId: null,
  logoWidth: null,
  logoHeight: null,
};

export function getLogoDirectoryUri(fileSystem) {
  return `${fileSystem.documentDirectory}letterhead/`;
}

export function getLogoUri(fileSystem, logoId) {
  return `${getLogoDirectoryUri(fileSystem)}${logoId}.jpg`;
}
