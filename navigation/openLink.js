import { StackActions, TabActions } from '@react-navigation/native';
import { parseLink } from '../models/parseLink';
import { openDraft } from '../services/cards/drafts';
import { waitForPrompts } from '../services/dialogs';
import { copyIncomingFile } from '../services/packets/incomingFiles';

/** Shows the screen for `url` with the Timeline underneath. `navigation` is the container's ref. */
export async function openLink(runtime, navigation, url) {
  const link = parseLink(url);
  // Android can revoke access to the file while the link waits.
  const uri = link.type === 'file' ? await copyIncomingFile(runtime, url) : null;
  await waitForPrompts(runtime);

  const { routes } = navigation.getRootState();
  // Unlike navigate, jumpTo leaves the screens above the tabs open.
  navigation.dispatch({ ...TabActions.jumpTo('Timeline'), target: routes[0].state.key });

  if (link.type === 'capture') {
    const cardId = await openDraft(runtime, null);
    navigation.navigate('CardEditor', { cardId, mode: link.mode }, { pop: true });
  } else if (link.type === 'newActivity') {
    navigation.navigate('NewActivity');
  } else if (link.type === 'file') {
    navigation.dispatch(StackActions.push('ImportReview', { uri }));
  } else if (!routes.some((route) => route.name === 'CardEditor')) {
    navigation.dispatch(StackActions.popTo('Tabs'));
  }
}

/** Shows the activity `activityId` above the current screen, unless it is already shown. */
export async function openActivity(runtime, navigation, activityId) {
  await waitForPrompts(runtime);
  const { name, params } = navigation.getCurrentRoute();
  if (name !== 'Activity' || params.activityId !== activityId) {
    navigation.dispatch(StackActions.push('Activity', { activityId }));
  }
}
