import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { sharedStyles } from '../../theme';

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
