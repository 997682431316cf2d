import { DEFAULT_LABELS } from '../../models/names';
import { mapWithYields } from '../../utils/mapWithYields';
import { createHeading, setSpaceBefore } from './blocks';

const STACKED_HEADING_SPACE_PT = 5;

/** Returns `buildItemBlocks(item)` for each item of `document`, under group and subgroup headings. */
export async function buildGroupedBlocks(document, buildItemBlocks, signal) {
  const contents = await mapWithYields(document.items, buildItemBlocks, signal);
  return addGroupHeadings(document, splitIntoSections(document.items, contents));
}

/**
 * Returns `{ groupName, subgroupName, content }` for each run of `items` with the same names.
 * `contents` has an array for each item, and `content` concatenates those of the run. An item whose
 * array is empty is skipped.
 */
export function splitIntoSections(items, contents) {
  const sections = [];
  for (const [index, { groupName, subgroupName }] of items.entries()) {
    for (const value of contents[index]) {
      const section = sections.at(-1);
      if (section?.groupName === groupName && section.subgroupName === subgroupName) {
        section.content.push(value);
      } else {
        sections.push({ groupName, subgroupName, content: [value] });
      }
    }
  }
  return sections;
}

/** Returns the blocks of `sections`, with a heading wherever the group or the subgroup changes. */
export function addGroupHeadings({ items, labels }, sections, ungroupedTitle = 'Field notes') {
  const hasGroups = items.some((item) => item.groupName);
  return sections.flatMap(({ groupName, subgroupName, content }, index) => {
    const isNewGroup = groupName !== sections[index - 1]?.groupName;
    const headings = [];
    if (isNewGroup) {
      const title = hasGroups ? formatName(labels, 'group', groupName) : ungroupedTitle;
      headings.push(createHeading('Heading1', title));
    }
    if (subgroupName || !isNewGroup) {
      headings.push(createHeading('Heading2', formatName(labels, 'subgroup', subgroupName)));
    }
    return stackHeadings(headings, content);
  });
}

/** Returns the blocks of `sections` under `title`, with one heading for both names of a section. */
export function buildAppendix({ labels }, sections, title) {
  const hasGroups = sections.some((section) => section.groupName);
  return sections.flatMap(({ groupName, subgroupName, content }, index) => {
    const names = [
      formatName(labels, 'group', groupName),
      ...(subgroupName ? [formatName(labels, 'subgroup', subgroupName)] : []),
    ];
    const headings = [
      ...(index === 0 ? [createHeading('Heading1', title)] : []),
      ...(hasGroups ? [createHeading('Heading2', names.join(' · '))] : []),
    ];
    return stackHeadings(headings, content);
  });
}

/** `level` is 'group' or 'subgroup'. Its label is printed only if the user renamed it. */
function formatName(labels, level, name) {
  return labels[level] === DEFAULT_LABELS[level]
    ? (name ?? 'Other')
    : `${labels[level]}: ${name ?? 'Not assigned'}`;
}

/** Joins `headings` and `blocks`, with less space above each block that directly follows one. */
function stackHeadings(headings, blocks) {
  return headings.reduceRight(
    (nextBlocks, heading) => [heading, ...setSpaceBefore(nextBlocks, STACKED_HEADING_SPACE_PT)],
    blocks,
  );
}
