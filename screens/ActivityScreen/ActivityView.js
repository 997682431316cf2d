import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { CountdownAlertNotice } from '../../components/activities/CountdownAlertNotice';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Screen } from '../../components/ui/Screen';
import { SheetHost } from '../../components/ui/Sheet';
import { useAction } from '../../hooks/ui/useAction';
import { isRunningCountdown } from '../../models/activities/activity';
import { recordEvent } from '../../services/activities/activityTransitions';
import { sharedStyles, spacing, typography } from '../../theme';
import { ActivityFooter } from './ActivityFooter';
import { EventLogRow } from './EventLogRow';
import { EventSheet } from './EventSheet';
import { TimerPanel } from './TimerPanel';

export function ActivityView({ activity, initialEventId }) {
  const navigation = useNavigation();
  const [openEventId, setOpenEventId] = useState(initialEventId);
  const editedEvent = activity.events.find((event) => event.id === openEventId);
  const isSheetOpen = editedEvent !== undefined;

  useLayoutEffect(() => {
    const openEditor = () => navigation.navigate('EditActivity', { activityId: activity.id });
    const headerRight = () =>
      !isSheetOpen && <HeaderButton title="Edit" label="Edit activity" onPress={openEditor} />;
    navigation.setOptions({ headerRight });
  }, [navigation, activity.id, isSheetOpen]);

  const [changeState] = useAction(async (runtime, eventType) => {
    const event = await recordEvent(runtime, activity.id, eventType);
    if (event) {
      setOpenEventId(event.id);
    }
  });

  const header = (
    <View style={styles.header}>
      <TimerPanel activity={activity} onChangeState={changeState} />
      {isRunningCountdown(activity) && <CountdownAlertNotice />}
      {activity.events.length > 0 && (
        <Text role="heading" style={typography.label}>
          Events
        </Text>
      )}
    </View>
  );

  const sheet = editedEvent && (
    <EventSheet key={editedEvent.id} event={editedEvent} onClose={() => setOpenEventId(null)} />
  );

  // The render that replaces Pause with Resume also opens the sheet, so a double tap acts once.
  return (
    <SheetHost sheet={sheet}>
      <Screen footer={<ActivityFooter activityId={activity.id} />}>
        <FlatList
          data={[...activity.events].reverse()}
          renderItem={({ item }) => (
            <EventLogRow event={item} onPress={() => setOpenEventId(item.id)} />
          )}
          ListHeaderComponent={header}
          contentContainerStyle={sharedStyles.listContent}
        />
      </Screen>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
