import { buildReportDocument } from '../../exporters/buildReportDocument';
import { buildReportLayout } from '../../exporters/layout/buildReportLayout';
import { joinSegments } from '../../exporters/resolveReferences';
import { DEFAULT_LABELS } from '../../models/names';
import { buildReportContent } from './builders';
import { EXPORT_DATE } from './createReportDocument';

// Every photo file exists, and the layout reads none.
const fileSystem = { documentDirectory: 'file:///documents/', getFileSize: () => 1000 };

/**
 * Returns the result of buildReportLayout for `entities` and the options of buildReportContent,
 * with its blocks and runs at every depth as `nodes`.
 */
export async function buildTestLayout(
  entities,
  { labels = DEFAULT_LABELS, letterhead, ...options } = {},
) {
  const content = buildReportContent({ entities, ...options });
  const layout = await buildReportLayout(
    await buildReportDocument({ content, labels, letterhead, fileSystem, now: EXPORT_DATE }),
  );
  return { ...layout, nodes: listNodes(layout.blocks) };
}

/** Returns the text of each paragraph of that layout whose style matches `stylePattern`. */
export async function listPrintedTexts(stylePattern, entities, options) {
  const { nodes } = await buildTestLayout(entities, options);
  return nodes
    .filter((node) => node.runs && stylePattern.test(node.style))
    .map((node) => joinSegments(node.runs));
}

function listNodes(blocks) {
  return blocks.flatMap((block) => [
    block,
    ...(block.runs ?? []),
    ...(block.content ? listNodes([block.content]) : []),
    ...(block.cells ?? []).flatMap((cell) => listNodes(cell.blocks)),
  ]);
}
