import { Pressable, Text } from 'react-native';
import { splitByPhotoReferences } from '../../models/photos/photoReferences';
import { sharedStyles, typography } from '../../theme';

/** Shows `text` with its photo references as links. A press elsewhere calls `onEdit`. */
export function LinkedText({ text, photosByShortId, style, onOpenPhoto, onEdit }) {
  return (
    // Screen readers edit through the input underneath, and reach the links only if this is skipped.
    <Pressable
      accessible={false}
      style={[sharedStyles.panel, sharedStyles.field, style]}
      onPress={onEdit}
    >
      <Text style={typography.body}>
        {splitByPhotoReferences(text).map((segment, index) => {
          const photo = photosByShortId.get(segment.shortId);
          return photo ? (
            <Text
              key={index}
              role="link"
              style={typography.link}
              onPress={() => onOpenPhoto(photo)}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          );
        })}
      </Text>
    </Pressable>
  );
}
