import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { isFinished } from '../models/activity';
import { listRecentActivities } from '../storage/activities';
import { useDataQuery } from './useDataQuery';

const PAGE_SIZE = 40;

/** Returns the `query` of the Activities tab, and `loadNextPage`, which adds older finished ones. */
export function useActivityList() {
  const [finishedLimit, setFinishedLimit] = useState(PAGE_SIZE);
  const query = useDataQuery(
    ['recentActivities', finishedLimit],
    ({ database }) => listRecentActivities(database, finishedLimit),
    { placeholderData: keepPreviousData },
  );

  function loadNextPage() {
    if (query.data.filter(isFinished).length === finishedLimit) {
      setFinishedLimit(finishedLimit + PAGE_SIZE);
    }
  }

  return { query, loadNextPage };
}
