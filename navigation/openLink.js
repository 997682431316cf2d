import { StackActions, TabActions } from '@react-navigation/native';
import { parseLink } from '../models/parseLink';
import { openDraft } from '../services/cards/drafts';
import { copyIncomingFile } from '../services/packets/incomingFiles';

/** Shows the screen for `url` with the Timeline underneath. `navigation` is the container's ref. */
export async function openLink(runtime, navigation, url) {
  const link = parseLink(url);
  const { routes } = navigation.getRootState();
  // Unlike navigate, jumpTo leaves the screens above the tabs open.
  navigation.dispatch({ ...TabActions.jumpTo('Timeline'), target: routes[0].state.key });

  if (link.type === 'capture') {
    const cardId = await openDraft(runtime, null);
    navigation.navigate('CardEditor', { cardId, mode: link.mode }, { pop: true });
  } else if (link.type === 'newActivity') {
    navigation.navigate('NewActivity');
  } else if (link.type === 'file') {
    const uri = await copyIncomingFile(runtime, url);
    navigation.dispatch(StackActions.push('ImportReview', { uri }));
  } else if (!routes.some((route) => route.name === 'CardEditor')) {
    navigation.dispatch(StackActions.popTo('Tabs'));
  }
}
