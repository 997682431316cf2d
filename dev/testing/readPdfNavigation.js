import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

/**
 * Returns the `links` and `bookmarks` of the PDF `bytes`. A link is `{ source, destination }`, and a
 * bookmark `{ title, destination, children }`. `source` is the center of the link. Each position is
 * `{ pageIndex, x, y }` in points from the top left corner of the page.
 */
export async function readPdfNavigation(bytes) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes), { parseSpeed: Infinity });
  const pages = pdf.getPages();
  const lookUpValue = (dict, key) => dict.lookup(PDFName.of(key));
  const createPosition = (pageIndex, x, y) => ({
    pageIndex,
    x,
    y: pages[pageIndex].getHeight() - y,
  });

  function readDestination(dict) {
    const [pageRef, , left, top] = lookUpValue(dict, 'Dest').asArray();
    const pageIndex = pages.findIndex((page) => page.ref === pageRef);
    return createPosition(pageIndex, left.asNumber(), top.asNumber());
  }

  function readLink(annotation, pageIndex) {
    const { x, y, width, height } = lookUpValue(annotation, 'Rect').asRectangle();
    const source = createPosition(pageIndex, x + width / 2, y + height / 2);
    return { source, destination: readDestination(annotation) };
  }

  function readBookmarks(parent) {
    const bookmarks = [];
    for (let item = lookUpValue(parent, 'First'); item; item = lookUpValue(item, 'Next')) {
      bookmarks.push({
        title: lookUpValue(item, 'Title').decodeText(),
        destination: readDestination(item),
        children: readBookmarks(item),
      });
    }
    return bookmarks;
  }

  return {
    links: pages.flatMap((page, pageIndex) =>
      page.node
        .Annots()
        .asArray()
        .map((ref) => readLink(pdf.context.lookup(ref), pageIndex)),
    ),
    bookmarks: readBookmarks(lookUpValue(pdf.catalog, 'Outlines')),
  };
}
