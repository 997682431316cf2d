import { ScrollView } from 'react-native';
import { sharedStyles } from '../theme';
import { Screen } from './Screen';

/** A Screen whose `children` scroll, and whose buttons take the first tap while the keyboard is open. */
export function FormScreen({ footer, children }) {
  return (
    <Screen footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sharedStyles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}
