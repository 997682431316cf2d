import { DOMParser } from '@xmldom/xmldom';
import { readTextFile } from './readTextFile';

export function readXmlFile(...pathSegments) {
  return new DOMParser().parseFromString(readTextFile(...pathSegments), 'text/xml');
}

export function getElements(node, tagName) {
  return Array.from(node.getElementsByTagName(tagName));
}

export function getAttributeValues(node, tagName, attributeName) {
  return getElements(node, tagName).map((element) => element.getAttribute(attributeName));
}
