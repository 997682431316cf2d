import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** Returns the root element of `xml`, or throws if it is not well-formed. */
export function parseXml(xml) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(xml, 'text/xml').documentElement;
}

export function listElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function listAttributeValues(parent, tagName, attributeName) {
  return listElements(parent, tagName).map((element) => element.getAttribute(attributeName));
}
