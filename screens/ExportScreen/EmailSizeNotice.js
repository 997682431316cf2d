import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { formatFileSize } from '../../utils/formatFileSize';

/** `smallByteCount` is the estimate with Small photos, or null if they would not help. */
export function EmailSizeNotice({ smallByteCount, onChooseSmall }) {
  return (
    <Notice message="This file may be too large to e-mail.">
      {smallByteCount !== null && (
        <Button
          title={`Use Small photos (about ${formatFileSize(smallByteCount)})`}
          variant="text"
          style={styles.button}
          onPress={onChooseSmall}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
