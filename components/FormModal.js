import { ScrollView } from 'react-native';
import { sharedStyles } from '../theme';
import { ModalScreen } from './ModalScreen';

/** A ModalScreen whose `children` scroll, and whose buttons take the first tap while the keyboard is open. */
export function FormModal({ title, onClose, children }) {
  return (
    <ModalScreen title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sharedStyles.content}>
        {children}
      </ScrollView>
    </ModalScreen>
  );
}
