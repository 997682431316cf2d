import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns the ref of a FlatList that scrolls to its top when `resetKey` changes or its tab is pressed. */
export function useScrollReset(resetKey) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
