import { getSnippet } from './searchHighlights';

/**
 * Describes where the folded `terms` occur in a search entry. `titleSnippet` is null unless the title
 * has a match. `fields` holds the `{ label, snippet }` of each other field that has one.
 */
export function describeMatches({ card, activity, event }, terms, labels) {
  const { groupName, subgroupName, tags = [] } = card ?? activity;
  const [title, ...bodyLines] = card ? card.text.trim().split('\n') : [activity.title];
  const fields = [
    { label: null, text: bodyLines.join('\n') },
    { label: 'Note', text: event?.note },
    { label: labels.group, text: groupName },
    { label: labels.subgroup, text: subgroupName },
    { label: 'Tags', text: tags.join(', ') },
  ];
  return {
    titleSnippet: getSnippet(title, terms),
    fields: fields
      .map(({ label, text }) => ({ label, snippet: getSnippet(text ?? '', terms) }))
      .filter(({ snippet }) => snippet !== null),
  };
}
