import { useNavigation } from '@react-navigation/native';
import { openDraft } from '../services/openDraft';
import { useAction } from './useAction';

/** Returns `openCardEditor(cardId)`, which edits that card, or a new one if `cardId` is null. */
export function useOpenCardEditor() {
  const navigation = useNavigation();
  const [openCardEditor] = useAction(async (runtime, cardId) => {
    navigation.navigate('CardEditor', { cardId: await openDraft(runtime, cardId) }, { pop: true });
  });
  return openCardEditor;
}
