import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const PAGE_WIDTH = 72;
const PAGE_HEIGHT = 100;
const LINE_PITCH = 4;

// One page of each layout, in page units. A photo is `{ x, y, width }`. A text is a heading above
// `lineCount` lines.
const PAGES = {
  compact: {
    texts: [7, 29, 51, 73].map((y) => ({ x: 7, y: y + 1, width: 29, lineCount: 3 })),
    photos: [7, 29, 51, 73].map((y) => ({ x: 40, y, width: 25 })),
  },
  detailed: {
    texts: [8, 53].map((y) => ({ x: 7, y, width: 58, lineCount: 3 })),
    photos: listPhotoPairs([26, 71]),
  },
  'photo-log': {
    texts: listPhotoPairs([29, 59, 89]).map((frame) => ({ ...frame, lineCount: 0 })),
    photos: listPhotoPairs([7, 37, 67]),
  },
};

function listPhotoPairs(rowOffsets) {
  return rowOffsets.flatMap((y) => [7, 38].map((x) => ({ x, y, width: 27 })));
}

/** A schematic page in the layout `layoutKey`. */
export function LayoutThumbnail({ layoutKey }) {
  const { texts, photos } = PAGES[layoutKey];
  return (
    <Svg aria-hidden width={PAGE_WIDTH} height={PAGE_HEIGHT}>
      <Rect
        x={0.5}
        y={0.5}
        width={PAGE_WIDTH - 1}
        height={PAGE_HEIGHT - 1}
        fill={colors.surface}
        stroke={colors.border}
      />
      {texts.map(renderText)}
      {photos.map(renderPhoto)}
    </Svg>
  );
}

function renderText({ x, y, width, lineCount }, index) {
  return (
    <G key={index} transform={`translate(${x} ${y})`}>
      <Rect width={width * 0.6} height={2} fill={colors.text} />
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <Rect
          key={lineIndex}
          y={1 + (lineIndex + 1) * LINE_PITCH}
          width={lineIndex === lineCount - 1 ? width * 0.7 : width}
          height={1.5}
          fill={colors.border}
        />
      ))}
    </G>
  );
}

// The picture is drawn 40 by 30, and scaled to `width`.
function renderPhoto({ x, y, width }, index) {
  return (
    <G key={index} transform={`translate(${x} ${y}) scale(${width / 40})`}>
      <Rect width={40} height={30} fill={colors.border} />
      <Circle cx={30} cy={8} r={3.5} fill={colors.primary} />
      <Path d="M0 30V24L12 11L23 23L29 17L40 27V30Z" fill={colors.textSecondary} />
    </G>
  );
}
