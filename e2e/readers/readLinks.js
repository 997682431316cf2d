import fs from 'node:fs';
import { listElements, parseXml } from '../../dev/testing/parseXml';
import { readPdfNavigation } from '../../dev/testing/readPdfNavigation';
import { runWithoutWarning } from './programs';
import { findPhotoId } from './readPages';

// From a destination to a point inside the first word or the photo that it shows.
const TARGET_OFFSET_PT = { x: 3, y: 20 };

/**
 * Describes the `links` and `bookmarks` of a result of exportAndReadPages by what poppler finds at
 * their positions. A link is `{ text, target }`, and a bookmark `{ title, target }`. `text` is a
 * word, and `target` is a word or "photo C4-P3".
 */
export async function readLinks({ pdfPath, pages }) {
  const { links, bookmarks } = await readPdfNavigation(fs.readFileSync(pdfPath));
  const wordsByPage = readWords(pdfPath);
  const findWord = (position) => findBox(wordsByPage[position.pageIndex], position)?.text;

  function describeTarget({ pageIndex, x, y }) {
    const position = { pageIndex, x: x + TARGET_OFFSET_PT.x, y: y + TARGET_OFFSET_PT.y };
    const image = findBox(pages[pageIndex].images, position);
    return image ? `photo ${findPhotoId(pages[pageIndex], image)}` : findWord(position);
  }

  const describeBookmarks = (siblings) =>
    siblings.flatMap(({ title, destination, children }) => [
      { title, target: describeTarget(destination) },
      ...describeBookmarks(children),
    ]);

  return {
    links: links.map(({ source, destination }) => ({
      text: findWord(source),
      target: describeTarget(destination),
    })),
    bookmarks: describeBookmarks(bookmarks),
  };
}

function readWords(pdfPath) {
  const xml = runWithoutWarning('pdftotext', ['-bbox', pdfPath, '-']);
  return listElements(parseXml(xml), 'page').map((page) =>
    listElements(page, 'word').map((word) => {
      const [left, top, right, bottom] = ['xMin', 'yMin', 'xMax', 'yMax'].map((name) =>
        Number(word.getAttribute(name)),
      );
      return { text: word.textContent, left, top, right, bottom };
    }),
  );
}

function findBox(boxes, { x, y }) {
  return boxes.find((box) => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom);
}
