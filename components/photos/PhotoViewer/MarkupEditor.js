import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { showErrorToast } from '../../../hooks/ui/toasts';
import { MAX_SHAPE_COUNT } from '../../../models/photos/photo';
import { sharedStyles, spacing, typography } from '../../../theme';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { MarkedUpPhoto } from '../MarkedUpPhoto';
import { PhotoViewport } from './PhotoViewport';
import { useShapeDrag } from './useShapeDrag';

const SHAPE_OPTIONS = [
  { value: 'arrow', label: 'Arrow' },
  { value: 'ellipse', label: 'Ellipse' },
];

const HINTS = {
  arrow: 'Drag toward what you want to point at',
  ellipse: 'Drag across what you want to circle',
};

/** Draws shapes on `photo`. `onChange(markup)` is called after each shape, Undo and Clear. */
export function MarkupEditor({ photo, onChange, onDone }) {
  const { markup } = photo;
  const [shapeType, setShapeType] = useState('arrow');
  const [history, setHistory] = useState([]);
  const { draggedShape, dragProps } = useShapeDrag(shapeType, addShape);

  function changeMarkup(nextMarkup) {
    setHistory([...history, markup]);
    onChange(nextMarkup);
  }

  function addShape(shape) {
    if (markup.length < MAX_SHAPE_COUNT) {
      changeMarkup([...markup, shape]);
    } else {
      showErrorToast(`Maximum ${MAX_SHAPE_COUNT} shapes`);
    }
  }

  // Past the start of the history, Undo removes the shapes that the photo already had.
  function undoChange() {
    setHistory(history.slice(0, -1));
    onChange(history.at(-1) ?? markup.slice(0, -1));
  }

  return (
    <>
      {/* The inset keeps a drag clear of Android's back gesture. */}
      <PhotoViewport inset={spacing.lg}>
        {(bounds) => (
          <MarkedUpPhoto
            testID="markup-canvas"
            photo={draggedShape ? { ...photo, markup: [...markup, draggedShape] } : photo}
            bounds={bounds}
            {...dragProps}
          />
        )}
      </PhotoViewport>
      <View style={styles.controls}>
        <Text style={[typography.caption, styles.hint]}>{HINTS[shapeType]}</Text>
        <SegmentedControl options={SHAPE_OPTIONS} value={shapeType} onChange={setShapeType} />
        <View style={sharedStyles.row}>
          <Button
            title="Clear"
            variant="danger"
            disabled={markup.length === 0}
            style={sharedStyles.fill}
            onPress={() => changeMarkup([])}
          />
          <Button
            title="Undo"
            variant="secondary"
            isDestructive
            disabled={markup.length === 0 && history.length === 0}
            style={sharedStyles.fill}
            onPress={undoChange}
          />
          <Button
            title="Done"
            isDestructive
            label="Done marking up"
            style={sharedStyles.fill}
            onPress={onDone}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  hint: { textAlign: 'center' },
});
