import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Modal, View } from 'react-native';
import { ToastHost } from './ToastHost';

/** An edge-to-edge modal with its own toasts. It is open while it is mounted. */
export function NativeModal({ transparent, style, onClose, children }) {
  const navigation = useNavigation();
  // A native modal would cover the screen that a deep link opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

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
