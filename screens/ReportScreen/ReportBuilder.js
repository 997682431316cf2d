import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SheetHost } from '../../components/ui/Sheet';
import { useReportItems } from '../../hooks/reports/useReportItems';
import { describeItems, getItemKey, moveItem } from '../../models/reports/reportItems';
import { spacing } from '../../theme';
import { DeleteReportButton } from './DeleteReportButton';
import { ItemList } from './ItemList';
import { ItemSheet } from './ItemSheet';
import { ItemToolbar } from './ItemToolbar';
import { OmissionsNotice } from './OmissionsNotice';
import { ReportActions } from './ReportActions';
import { TitleField } from './TitleField';

export function ReportBuilder({ report, changeReport, errorMessage, omissions }) {
  const navigation = useNavigation();
  const reportId = report.id;
  const itemsForm = useReportItems(reportId);
  const { query, items = [], changeItems, undoableChange } = itemsForm;
  const [openItemKey, setOpenItemKey] = useState(null);
  const openIndex = items.findIndex((item) => getItemKey(item) === openItemKey);

  const isSheetOpen = openIndex >= 0;

  useLayoutEffect(() => {
    const headerRight = () => !isSheetOpen && <DeleteReportButton reportId={reportId} />;
    navigation.setOptions({ headerRight });
  }, [navigation, reportId, isSheetOpen]);

  const openItemPicker = () => navigation.navigate('AddReportItems', { reportId });

  function addOmittedItems(omittedItems) {
    changeItems([...items, ...omittedItems], `Added ${describeItems(omittedItems)}`);
  }

  function moveOpenItem(position) {
    changeItems(moveItem(items, openIndex, position - 1), `Moved to position ${position}`);
  }

  function removeOpenItem() {
    const remainingItems = items.filter((_, index) => index !== openIndex);
    changeItems(remainingItems, `Removed item ${openIndex + 1}`);
  }

  const header = (
    <View style={styles.header}>
      <TitleField report={report} items={items} changeReport={changeReport} />
      {omissions && (
        <OmissionsNotice
          omissions={omissions}
          onAdd={addOmittedItems}
          onChoose={openItemPicker}
          onClose={() => navigation.setParams({ omissions: null })}
        />
      )}
      {items.length > 0 && (
        <ItemToolbar items={items} onAdd={openItemPicker} onChange={changeItems} />
      )}
    </View>
  );

  const sheet = isSheetOpen && (
    <ItemSheet
      item={items[openIndex]}
      position={openIndex + 1}
      itemCount={items.length}
      onMove={moveOpenItem}
      onRemove={removeOpenItem}
      onClose={() => setOpenItemKey(null)}
    />
  );

  return (
    <SheetHost sheet={sheet}>
      <Screen
        errorMessage={errorMessage ?? itemsForm.errorMessage}
        footer={<ReportActions reportId={reportId} undoableChange={undoableChange} />}
      >
        <QueryView query={query}>
          {() => (
            <ItemList
              // The list caches the offsets of its rows, which the notice's height is part of.
              key={Boolean(omissions)}
              items={items}
              header={header}
              onAdd={openItemPicker}
              onOpenItem={setOpenItemKey}
              onMoveItem={(fromIndex, toIndex) => changeItems(moveItem(items, fromIndex, toIndex))}
            />
          )}
        </QueryView>
      </Screen>
    </SheetHost>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.md } });
