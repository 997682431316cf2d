// Adds links and bookmarks at `placeholders`, the result of locatePlaceholders.
import { PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { createYielder } from '../../utils/createYielder';
import { groupByKey } from '../../utils/groupByKey';
import { sumBy } from '../../utils/sumBy';

// A viewer scrolls to this far above the target.
const DESTINATION_MARGIN_PT = 12;

export async function addLinks(pdf, placeholders, signal) {
  const { context } = pdf;
  const placeholdersByAnchor = new Map(placeholders.map((entry) => [entry.anchor, entry]));
  const noBorder = context.obj([0, 0, 0]);
  const links = placeholders.filter((placeholder) => placeholder.target);
  const yieldIfDue = createYielder(signal);
  for (const [pageIndex, pageLinks] of groupByKey(links, (link) => link.pageIndex)) {
    const annotationRefs = pageLinks.map(({ box, target }) =>
      context.register(
        context.obj({
          Subtype: 'Link',
          Rect: [box.left, box.bottom, box.right, box.top].map(Math.round),
          Border: noBorder,
          Dest: getDestination(pdf, placeholdersByAnchor.get(target)),
        }),
      ),
    );
    pdf.getPages()[pageIndex].node.set(PDFName.Annots, context.obj(annotationRefs));
    await yieldIfDue();
  }
}

export async function addBookmarks(pdf, placeholders, signal) {
  const { catalog, context } = pdf;
  const [root, ...nodes] = buildBookmarkNodes(context, placeholders);
  const yieldIfDue = createYielder(signal);
  for (const node of nodes) {
    const { parent, siblingIndex, placeholder } = node;
    const outlineItem = context.obj({
      Title: PDFHexString.fromText(placeholder.bookmark.title),
      Dest: getDestination(pdf, placeholder),
      Parent: parent.ref,
      Prev: parent.children[siblingIndex - 1]?.ref,
      Next: parent.children[siblingIndex + 1]?.ref,
      ...describeChildren(node),
    });
    context.assign(node.ref, outlineItem);
    await yieldIfDue();
  }
  context.assign(root.ref, context.obj({ Type: 'Outlines', ...describeChildren(root) }));
  catalog.set(PDFName.of('Outlines'), root.ref);
}

/** Returns the root, then a node for each bookmark. Its parent is the last node of a lower level. */
function buildBookmarkNodes(context, placeholders) {
  const nodes = [{ ref: context.nextRef(), level: 0, children: [] }];
  for (const placeholder of placeholders.filter(({ bookmark }) => bookmark)) {
    const { level } = placeholder.bookmark;
    let parent = nodes.at(-1);
    while (parent.level >= level) {
      parent = parent.parent;
    }
    const siblingIndex = parent.children.length;
    const node = { ref: context.nextRef(), level, children: [], parent, siblingIndex, placeholder };
    parent.children.push(node);
    nodes.push(node);
  }
  return nodes;
}

function describeChildren(node) {
  const { children } = node;
  return children.length > 0
    ? { First: children[0].ref, Last: children.at(-1).ref, Count: countDescendants(node) }
    : {};
}

function countDescendants({ children }) {
  return sumBy(children, (child) => 1 + countDescendants(child));
}

// [page /XYZ left top zoom], where null keeps the viewer's value.
function getDestination(pdf, { pageIndex, box }) {
  const topPt = Math.round(box.top + DESTINATION_MARGIN_PT);
  return [pdf.getPages()[pageIndex].ref, 'XYZ', Math.round(box.left), topPt, null];
}
