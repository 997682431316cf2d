import { CommonActions, StackActions, TabActions } from '@react-navigation/native';
import { parseLink } from '../models/parseLink';
import { getFileRoute } from '../services/backups/restoreSources';
import { openDraft } from '../services/cards/drafts';
import { waitForPrompts } from '../services/dialogs';
import { copyIncomingFile, listIncomingFiles } from '../services/packets/incomingFiles';

/** Shows the screen for `url` with the Timeline underneath. `navigation` is the container's ref. */
export async function openLink(runtime, navigation, url) {
  const link = parseLink(url);
  if (link.type === 'file') {
    await openFiles(runtime, navigation, url);
    return;
  }
  await showTimelineTab(runtime, navigation);
  const editorRoute = navigation.getRootState().routes.find(({ name }) => name === 'CardEditor');

  if (link.type === 'capture') {
    const cardId = await openDraft(runtime, null);
    // A screen above the editor can prevent the navigation, and the editor's draft is replaced.
    if (editorRoute) {
      navigation.dispatch({ ...CommonActions.setParams({ cardId }), source: editorRoute.key });
    }
    navigation.navigate('CardEditor', { cardId, mode: link.mode }, { pop: true });
  } else if (link.type === 'newActivity') {
    navigation.navigate('NewActivity');
  } else if (!editorRoute) {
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

async function openFiles(runtime, navigation, url) {
  async function openFile(sourceUri) {
    // The copy comes first, because Android can revoke access to the file while the link waits.
    const uri = await copyIncomingFile(runtime, sourceUri);
    const { name, params } = await getFileRoute(runtime, uri);
    await showTimelineTab(runtime, navigation);
    navigation.dispatch(StackActions.push(name, params));
  }

  for (const sourceUri of await listIncomingFiles(runtime, url)) {
    await openFile(sourceUri).catch(runtime.backgroundErrors.emit);
  }
}

async function showTimelineTab(runtime, navigation) {
  await waitForPrompts(runtime);
  const [tabsRoute] = navigation.getRootState().routes;
  // Unlike navigate, jumpTo leaves the screens above the tabs open.
  navigation.dispatch({ ...TabActions.jumpTo('Timeline'), target: tabsRoute.state.key });
}
