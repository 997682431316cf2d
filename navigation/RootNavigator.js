import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddReportItemsScreen } from '../screens/AddReportItemsScreen';
import { CardEditorScreen } from '../screens/CardEditorScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GroupNamesScreen } from '../screens/GroupNamesScreen';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';
import { NewActivityScreen } from '../screens/NewActivityScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ReportSettingsScreen } from '../screens/ReportSettingsScreen';
import { SharePacketScreen } from '../screens/SharePacketScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { colors } from '../theme';
import { TabNavigator } from './TabNavigator';
import { useLinks } from './useLinks';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

const STACK_OPTIONS = {
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text, fontWeight: '700' },
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu pops several screens at once, which usePreventRemove cannot stop.
  headerBackButtonMenuEnabled: false,
};

/** The stack above the tabs. With `draftCardId`, it starts in that draft's editor. */
export function RootNavigator({ draftCardId, initialUrl }) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useLinks(navigationRef, { isReady, initialUrl });

  const initialState = draftCardId
    ? { routes: [{ name: 'Tabs' }, { name: 'CardEditor', params: { cardId: draftCardId } }] }
    : undefined;
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={initialState}
      ref={navigationRef}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="CardEditor" component={CardEditorScreen} options={{ title: 'Card' }} />
        <Stack.Screen
          name="GroupNames"
          component={GroupNamesScreen}
          options={{ title: 'Edit names' }}
        />
        <Stack.Screen
          name="NewActivity"
          component={NewActivityScreen}
          options={{ title: 'New activity' }}
        />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} options={{ title: 'Summary' }} />
        <Stack.Screen name="Report" component={ReportScreen} options={{ title: 'Report' }} />
        <Stack.Screen
          name="AddReportItems"
          component={AddReportItemsScreen}
          options={{ title: 'Add to report' }}
        />
        <Stack.Screen
          name="ReportSettings"
          component={ReportSettingsScreen}
          options={{ title: 'Report Settings' }}
        />
        <Stack.Screen name="Export" component={ExportScreen} options={{ title: 'Export' }} />
        <Stack.Screen
          name="SharePacket"
          component={SharePacketScreen}
          options={{ title: 'Share packet' }}
        />
        <Stack.Screen
          name="ImportReview"
          component={ImportReviewScreen}
          options={{ title: 'Import Review' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
