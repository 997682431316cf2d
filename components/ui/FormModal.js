import { useAction } from '../../hooks/ui/useAction';
import { confirmDiscardingChanges } from '../../services/dialogs';
import { FormScrollView } from './FormScrollView';
import { ModalScreen } from './ModalScreen';

/** A ModalScreen whose `children` are in a FormScrollView. With `hasChanges`, closing asks first. */
export function FormModal({ title, hasChanges, onClose, children }) {
  const [closeModal] = useAction(async (runtime) => {
    if (!hasChanges || (await confirmDiscardingChanges(runtime))) {
      onClose();
    }
  });

  return (
    <ModalScreen title={title} onClose={closeModal}>
      <FormScrollView>{children}</FormScrollView>
    </ModalScreen>
  );
}
