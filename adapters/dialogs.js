import { Alert } from 'react-native';

function showDialog({ title, message, buttons }) {
  return new Promise((resolve) => {
    const alertButtons = buttons.map(({ label, value, style }) => ({
      text: label,
      style,
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, alertButtons, { cancelable: true, onDismiss: () => resolve(null) });
  });
}

export const dialogs = { showDialog };
