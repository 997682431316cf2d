import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getLayout } from '../../exporters/layout/registry';
import { LayoutPicker } from './LayoutPicker';

const PAPER_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

const PHOTOS_PER_ROW_OPTIONS = [1, 2, 3].map((value) => ({ value, label: String(value) }));

export function LayoutSettings({ report, changeReport }) {
  return (
    <>
      <LayoutPicker value={report.layout} onChange={(layout) => changeReport({ layout })} />
      {getLayout(report.layout).usesPhotosPerRow && (
        <SegmentedControl
          title="Photos per row"
          options={PHOTOS_PER_ROW_OPTIONS}
          value={report.photosPerRow}
          onChange={(photosPerRow) => changeReport({ photosPerRow })}
        />
      )}
      <SegmentedControl
        title="Paper size"
        options={PAPER_SIZE_OPTIONS}
        value={report.paperSize}
        onChange={(paperSize) => changeReport({ paperSize })}
      />
    </>
  );
}
