import { FlatList } from 'react-native';
import { RowThumbnail } from '../../components/photos/RowThumbnail';
import { ListRow } from '../../components/ui/ListRow';
import { ModalScreen } from '../../components/ui/ModalScreen';
import { getCardTitle } from '../../models/cards/card';
import { listReportPhotos } from '../../models/reports/summaryCitations';
import { sharedStyles } from '../../theme';

/** A modal list of the photos of the report items `items`. */
export function CitationPicker({ items, onSelect, onClose }) {
  const options = items.flatMap((item) => {
    const title = item.card ? getCardTitle(item.card) : item.activity.title;
    return listReportPhotos([item]).map((photo) => ({ photo, title }));
  });
  return (
    <ModalScreen title="Cite a photo" onClose={onClose}>
      <FlatList
        data={options}
        keyExtractor={({ photo }) => photo.id}
        contentContainerStyle={sharedStyles.listContent}
        renderItem={({ item: { photo, title } }) => (
          <ListRow
            label={`${photo.reference}, ${title}`}
            leading={<RowThumbnail photos={[photo]} />}
            title={title}
            titleLineCount={2}
            subtitle={photo.reference}
            onPress={() => onSelect(photo)}
          />
        )}
      />
    </ModalScreen>
  );
}
