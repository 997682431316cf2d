import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsUndecodable } from '../../../hooks/photos/usePhotos';
import { useAction } from '../../../hooks/ui/useAction';
import { useBlurListener } from '../../../hooks/ui/useBlurListener';
import { confirmDestructiveAction } from '../../../services/dialogs';
import { colors } from '../../../theme';
import { ActionButton } from '../../ui/ActionButton';
import { ModalScreen } from '../../ui/ModalScreen';
import { Notice } from '../../ui/Notice';
import { MarkupEditor } from './MarkupEditor';
import { PendingPhotoNotice } from './PendingPhotoNotice';
import { PhotoDetails } from './PhotoDetails';
import { PhotoPager } from './PhotoPager';

/**
 * Shows `photo` full screen. Paging to another of `photos` calls `onSelect(photo)`. With `text`, it
 * lists the spans that reference the photo.
 *
 * With `onChange` and `onRemove` it edits the photo: `onChange` receives `{ caption }` or `{ markup }`,
 * and `errorMessage` states why that is not saved. `onInsertReference` adds its button.
 */
export function PhotoViewer({
  photo,
  photos = [photo],
  title = `Photo P${photo.shortId}`,
  text,
  ownerUtcOffsetMinutes,
  errorMessage,
  onSelect,
  onChange,
  onInsertReference,
  onRemove,
  onClose,
}) {
  const [isMarkingUp, setIsMarkingUp] = useState(false);
  const isUndecodable = useIsUndecodable(photo.id);
  // ModalScreen's own listener would only end the markup.
  useBlurListener(onClose);

  const [confirmRemove] = useAction(async (runtime) => {
    const dialog = { title: `Remove photo P${photo.shortId}?`, confirmLabel: 'Remove' };
    if (await confirmDestructiveAction(runtime, dialog)) {
      await onRemove();
    }
  });

  const errorNotice = Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />;

  if (isMarkingUp) {
    const endMarkup = () => setIsMarkingUp(false);
    return (
      <ModalScreen title={`Mark up P${photo.shortId}`} onClose={endMarkup}>
        {errorNotice}
        <MarkupEditor
          photo={photo}
          onChange={(markup) => onChange({ markup })}
          onDone={endMarkup}
        />
      </ModalScreen>
    );
  }

  return (
    <ModalScreen title={title} onClose={onClose}>
      {errorNotice}
      <PhotoPager
        photo={photo}
        photos={photos}
        ownerUtcOffsetMinutes={ownerUtcOffsetMinutes}
        onSelect={onSelect}
      />
      <PhotoDetails
        key={photo.id}
        photo={photo}
        text={text}
        onChangeCaption={onChange && ((caption) => onChange({ caption }))}
      >
        {photo.status === 'pending' && (
          <PendingPhotoNotice photo={photo} isUndecodable={isUndecodable} />
        )}
      </PhotoDetails>
      {onChange && (
        <View role="toolbar" style={styles.toolbar}>
          <ActionButton
            isColumn
            isDestructive
            title="Remove"
            icon="trash-outline"
            color={colors.danger}
            onPress={confirmRemove}
          />
          {onInsertReference && (
            <ActionButton
              isColumn
              title="Insert reference"
              icon="link-outline"
              onPress={onInsertReference}
            />
          )}
          <ActionButton
            isColumn
            title="Mark up"
            icon="brush-outline"
            disabled={isUndecodable}
            onPress={() => setIsMarkingUp(true)}
          />
        </View>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopColor: colors.border, borderTopWidth: 1 },
});
