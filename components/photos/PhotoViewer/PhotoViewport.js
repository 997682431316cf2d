import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';

/** The viewer's dark area. `children(bounds)` receives its size inside `inset`, once that is known. */
export function PhotoViewport({ inset = 0, children }) {
  const [bounds, setBounds] = useState(null);
  return (
    <View style={[styles.viewport, { padding: inset }]}>
      <View
        testID="photo-viewport"
        style={styles.content}
        onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      >
        {bounds?.height > 0 && children(bounds)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, minHeight: 80, backgroundColor: colors.text },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
