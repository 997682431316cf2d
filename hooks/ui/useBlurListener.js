import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `onBlur` when the screen loses focus. */
export function useBlurListener(onBlur) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onBlur()), [navigation, onBlur]);
}
