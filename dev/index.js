import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '../App';
import { openRuntime } from '../services/openRuntime';
import { createBrowserAdapters } from './fakes/createBrowserAdapters';
import { createBrowserSamplePhoto } from './sampleData/createBrowserSamplePhoto';
import { loadSampleData } from './sampleData/loadSampleData';

// BottomSheetTextInput calls this function on blur, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

const LOCATION_ACCESS = { off: 'none', approximate: 'approximate' };

async function startPreview() {
  const adapters = await createBrowserAdapters();

  const query = new URLSearchParams(window.location.search);
  adapters.linking.setInitialUrl(query.get('link'));
  adapters.location.setAccess(LOCATION_ACCESS[query.get('location')] ?? 'precise');
  adapters.location.setFirstFixDelay(Number(query.get('firstFix')) * 1000);
  adapters.notifications.setPermission({ isGranted: query.get('notifications') !== 'off' });
  adapters.summarizer.setModelAvailable(query.get('summary') !== 'off');
  if (query.get('sample') === '1') {
    await loadSampleData(await openRuntime(adapters), createBrowserSamplePhoto);
  }

  // For the browser console and Playwright flows.
  window.adapters = adapters;
  window.openLink = adapters.linking.emitUrl;

  registerRootComponent(() => <App adapters={adapters} />);
}

startPreview();
