import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon } from '../components/ui/Icon';
import { ActivitiesScreen } from '../screens/ActivitiesScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TimelineScreen } from '../screens/TimelineScreen';
import { colors } from '../theme';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Timeline', icon: 'albums', component: TimelineScreen },
  { name: 'Search', icon: 'search', component: SearchScreen },
  { name: 'Activities', icon: 'stopwatch', component: ActivitiesScreen },
  { name: 'Reports', icon: 'reader', component: ReportsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
];

const TAB_OPTIONS = {
  headerTitleStyle: { fontWeight: '700' },
  tabBarInactiveTintColor: colors.textSecondary,
  // The bar has a fixed height, which would clip scaled labels on Android.
  tabBarAllowFontScaling: false,
  tabBarIconStyle: { height: 24 },
  tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
};

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS}>
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused, color, size }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
