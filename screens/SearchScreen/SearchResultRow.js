import { Fragment, memo } from 'react';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { EventRow } from '../../components/activities/EventRow';
import { CardRow } from '../../components/cards/CardRow';
import { useLabels } from '../../hooks/settings/useSettings';
import { describeMatches } from '../../models/search/searchHighlights';
import { HighlightedText } from './HighlightedText';

const TIME_PATTERN = 'd MMM yyyy, HH:mm';
const UNLIMITED_LINE_COUNT = 0;

function renderFields(fields, terms) {
  return fields.map(({ label, snippet }, index) => (
    <Fragment key={index}>
      {index > 0 && '\n'}
      {label && `${label}: `}
      <HighlightedText text={snippet} terms={terms} />
    </Fragment>
  ));
}

export const SearchResultRow = memo(function ResultRow({ entry, terms, onOpen }) {
  const { card, activity, event } = entry;
  const { titleSnippet, fields } = describeMatches(entry, terms, useLabels());
  const titleProps = titleSnippet && {
    title: <HighlightedText text={titleSnippet} terms={terms} />,
    titleLineCount: UNLIMITED_LINE_COUNT,
  };
  const rowProps = {
    ...titleProps,
    subtitle: fields.length > 0 && renderFields(fields, terms),
    onPress: () => onOpen(entry),
  };

  if (card) {
    // Matching tags are already in the subtitle, highlighted.
    const tags = fields.some(({ isTagList }) => isTagList) ? [] : card.tags;
    return <CardRow card={card} tags={tags} timePattern={TIME_PATTERN} {...rowProps} />;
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
