import { ScrollView } from 'react-native';
import { sharedStyles } from '../../theme';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** A centered message that scrolls if it is long, above `footer`. Other props go to EmptyState. */
export function OutcomeScreen({ footer, ...messageProps }) {
  return (
    <Screen footer={footer}>
      <ScrollView contentContainerStyle={sharedStyles.listContent}>
        <EmptyState {...messageProps} />
      </ScrollView>
    </Screen>
  );
}
