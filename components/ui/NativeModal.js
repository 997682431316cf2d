import { Modal, View } from 'react-native';
import { useBlurListener } from '../../hooks/ui/useBlurListener';
import { ToastHost } from './ToastHost';

/**
 * An edge-to-edge modal with its own toasts. It is open while it is mounted. Do not nest two: if both
 * unmount together, iOS dismisses only the inner one.
 */
export function NativeModal({ transparent, style, onClose, children }) {
  // A native modal would cover the screen that a deep link opens.
  useBlurListener(onClose);

  return (
    <Modal
      transparent={transparent}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View aria-modal style={style}>
        {children}
        <ToastHost />
      </View>
    </Modal>
  );
}
