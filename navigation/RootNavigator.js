import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useForegroundWatch } from '../hooks/location/useLocation';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddReportItemsScreen } from '../screens/AddReportItemsScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CardEditorScreen } from '../screens/CardEditorScreen';
import { EditActivityScreen } from '../screens/EditActivityScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GroupNamesScreen } from '../screens/GroupNamesScreen';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';
import { LetterheadScreen } from '../screens/LetterheadScreen';
import { NewActivityScreen } from '../screens/NewActivityScreen';
import { QuickCameraScreen } from '../screens/QuickCameraScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ReportSettingsScreen } from '../screens/ReportSettingsScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SharePacketScreen } from '../screens/SharePacketScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { VersionsScreen } from '../screens/VersionsScreen';
import { colors } from '../theme';
import { TabNavigator } from './TabNavigator';
import { useLinks } from './useLinks';

const Stack = createNativeStackNavigator();

const SCREENS = [
  { name: 'CardEditor', component: CardEditorScreen, title: 'Card' },
  { name: 'QuickCamera', component: QuickCameraScreen, title: 'Quick camera', headerShown: false },
  { name: 'GroupNames', component: GroupNamesScreen, title: 'Edit names' },
  { name: 'NewActivity', component: NewActivityScreen, title: 'New activity' },
  { name: 'EditActivity', component: EditActivityScreen, title: 'Edit activity' },
  { name: 'Activity', component: ActivityScreen },
  { name: 'Summary', component: SummaryScreen, title: 'Summary' },
  { name: 'Report', component: ReportScreen, title: 'Report' },
  { name: 'AddReportItems', component: AddReportItemsScreen, title: 'Add to report' },
  { name: 'ReportSettings', component: ReportSettingsScreen, title: 'Report Settings' },
  { name: 'Letterhead', component: LetterheadScreen, title: 'Letterhead' },
  { name: 'Export', component: ExportScreen, title: 'Export' },
  { name: 'SharePacket', component: SharePacketScreen, title: 'Share packet' },
  { name: 'Backup', component: BackupScreen, title: 'Back up' },
  { name: 'Restore', component: RestoreScreen, title: 'Restore' },
  { name: 'Versions', component: VersionsScreen, title: 'Versions' },
  { name: 'ImportReview', component: ImportReviewScreen, title: 'Import Review' },
];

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
  useForegroundWatch();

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
        {SCREENS.map(({ name, component, ...options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
