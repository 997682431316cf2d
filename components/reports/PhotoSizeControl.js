import { SegmentedControl } from '../ui/SegmentedControl';

const PHOTO_SIZE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'small', label: 'Small' },
];

export function PhotoSizeControl({ report, changeReport, hint }) {
  return (
    <SegmentedControl
      title="Photo size"
      hint={hint}
      options={PHOTO_SIZE_OPTIONS}
      value={report.photoSize}
      onChange={(photoSize) => changeReport({ photoSize })}
    />
  );
}
