import { SegmentedControl } from '../../components/ui/SegmentedControl';

const PHOTO_SIZE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'small', label: 'Small' },
];

export function PhotoSizeControl({ report, changeReport }) {
  return (
    <SegmentedControl
      title="Photo size"
      options={PHOTO_SIZE_OPTIONS}
      value={report.photoSize}
      onChange={(photoSize) => changeReport({ photoSize })}
    />
  );
}
