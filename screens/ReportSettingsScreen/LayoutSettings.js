import { PhotoSizeControl } from '../../components/reports/PhotoSizeControl';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const PAPER_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

const PHOTOS_PER_ROW_OPTIONS = [1, 2, 3].map((value) => ({ value, label: String(value) }));

export function LayoutSettings({ report, changeReport }) {
  return (
    <>
      <SegmentedControl
        title="Paper size"
        options={PAPER_SIZE_OPTIONS}
        value={report.paperSize}
        onChange={(paperSize) => changeReport({ paperSize })}
      />
      <SegmentedControl
        title="Photos per row"
        options={PHOTOS_PER_ROW_OPTIONS}
        value={report.photosPerRow}
        onChange={(photosPerRow) => changeReport({ photosPerRow })}
      />
      <PhotoSizeControl
        report={report}
        changeReport={changeReport}
        hint="Small photos make a PDF or DOCX easier to e-mail."
      />
    </>
  );
}
