import { Fragment, memo } from 'react';
import { ActivityRow } from '../../components/ActivityRow';
import { CardRow } from '../../components/CardRow';
import { EventRow } from '../../components/EventRow';
import { useLabels } from '../../hooks/useLabels';
import { getSnippet } from '../../models/searchHighlights';
import { containsAnyTerm } from '../../models/searchText';
import { HighlightedText } from './HighlightedText';

const TIME_PATTERN = 'd MMM yyyy, HH:mm';
const UNLIMITED_LINE_COUNT = 0;

/** Returns the row props that replace the title with a snippet of `text`, if `text` has a match. */
function getTitleProps(text, terms) {
  const snippet = getSnippet(text, terms);
  return (
    snippet && {
      title: <HighlightedText text={snippet} terms={terms} />,
      titleLineCount: UNLIMITED_LINE_COUNT,
    }
  );
}

/** Renders one line for each `{ label, text }` of `fields` that has a match, or returns null. */
function renderMatchedFields(fields, terms) {
  const lines = fields
    .filter(({ text }) => text && containsAnyTerm(text, terms))
    .map(({ label, text }, index) => (
      <Fragment key={index}>
        {index > 0 && '\n'}
        {label}: <HighlightedText text={text} terms={terms} />
      </Fragment>
    ));
  return lines.length > 0 ? lines : null;
}

export const SearchResultRow = memo(function ResultRow({ entry, terms, onOpen }) {
  const labels = useLabels();
  const { card, activity, event } = entry;
  const { groupName, subgroupName, tags = [] } = card ?? activity;
  const fields = [
    { label: 'Note', text: event?.note && getSnippet(event.note, terms) },
    { label: labels.group, text: groupName },
    { label: labels.subgroup, text: subgroupName },
    ...tags.map((tag) => ({ label: 'Tag', text: tag })),
  ];
  const rowProps = {
    ...getTitleProps(card ? card.text : activity.title, terms),
    subtitle: renderMatchedFields(fields, terms),
    onPress: () => onOpen(entry),
  };

  if (card) {
    return <CardRow card={card} timePattern={TIME_PATTERN} {...rowProps} />;
  }
  if (event) {
    // With terms, the subtitle shows the note, because EventRow could truncate it before the match.
    const note = terms.length > 0 ? null : event.note;
    return (
      <EventRow
        activity={activity}
        event={event}
        note={note}
        timePattern={TIME_PATTERN}
        {...rowProps}
      />
    );
  }
  return <ActivityRow activity={activity} {...rowProps} />;
});
