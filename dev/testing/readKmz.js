import { listElements, parseXml } from './parseXml';
import { readZipEntries } from './readZipEntries';

/**
 * Returns the zip `entries` and the `placemarks` of the KMZ at `uri`. A placemark has its
 * ExtendedData in `data`, its balloon's DOM in `balloon`, and each `src` and `href` in `paths`.
 */
export async function readKmz(fileSystem, uri) {
  const entries = await readZipEntries(fileSystem, uri);
  const placemarks = listElements(parseXml(entries['doc.kml'].toString()), 'Placemark');
  return { entries, placemarks: placemarks.map(readPlacemark) };
}

function readPlacemark(element) {
  const balloon = parseXml(getText(element, 'description'));
  const dataEntries = listElements(element, 'Data').map((data) => [
    data.getAttribute('name'),
    getText(data, 'value'),
  ]);
  return {
    name: getText(element, 'name'),
    coordinates: getText(element, 'coordinates'),
    description: getText(element, 'description'),
    data: Object.fromEntries(dataEntries),
    balloon,
    paths: [
      ...listElements(balloon, 'img').map((image) => image.getAttribute('src')),
      ...listElements(balloon, 'a').map((link) => link.getAttribute('href')),
    ],
  };
}

function getText(parent, tagName) {
  return listElements(parent, tagName)[0].textContent;
}
