// Defines crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { deviceAdapters } from './adapters';
import { App } from './App';
import { handleWidgetTask } from './widgets/handleWidgetTask';

function PhoneApp() {
  return <App adapters={deviceAdapters} />;
}

registerRootComponent(PhoneApp);
// Android only. The iOS build embeds widgets/lockScreenWidgets.js in the widget extension.
registerWidgetTaskHandler(handleWidgetTask);
