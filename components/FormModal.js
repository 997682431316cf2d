import { FormScrollView } from './FormScrollView';
import { ModalScreen } from './ModalScreen';

/** A ModalScreen whose `children` are in a FormScrollView. */
export function FormModal({ title, onClose, children }) {
  return (
    <ModalScreen title={title} onClose={onClose}>
      <FormScrollView>{children}</FormScrollView>
    </ModalScreen>
  );
}
