// A shape is `{ type, x1, y1, x2, y2 }`, in fractions of the photo's width and height from its top
// left. An 'arrow' points at `x2, y2`, and an 'ellipse' fills the box between the two points.

const LINE_COLOR = '#E01010';
const OUTLINE_COLOR = '#FFFFFF';

// The line width as a fraction of the geometric mean of the photo's edges.
const LINE_WIDTH_RATIO = 0.012;
// These lengths are multiples of the line width.
const OUTLINE_WIDTH = 2;
const HEAD_LENGTH = 4;
const HEAD_WIDTH = 3.4;

/**
 * Returns the overlay `{ width, height, paths }` that draws `markup` on a photo of that size, on
 * screen and in files alike. A path is `{ svgPath, color, strokeWidth, isFilled }`. Paths are drawn in
 * order, with round caps and joins.
 */
export function buildOverlay({ markup, width, height }) {
  const lineWidth = Math.sqrt(width * height) * LINE_WIDTH_RATIO;
  const figures = markup.map(({ type, x1, y1, x2, y2 }) => {
    const start = { x: x1 * width, y: y1 * height };
    const end = { x: x2 * width, y: y2 * height };
    return type === 'arrow'
      ? { svgPath: buildArrowPath(start, end, lineWidth), isFilled: true }
      : { svgPath: buildEllipsePath(start, end, lineWidth), isFilled: false };
  });
  const buildLayer = (color, strokeWidth) =>
    figures.map((figure) => ({ ...figure, color, strokeWidth }));
  const paths = [
    ...buildLayer(OUTLINE_COLOR, lineWidth * OUTLINE_WIDTH),
    ...buildLayer(LINE_COLOR, lineWidth),
  ];
  return { width, height, paths };
}

/** Returns the shape of a drag from `start` to `end`, which are points on a photo shown at `size`. */
export function buildShape(type, { start, end }, size) {
  const getFraction = (offset, length) =>
    Number(Math.min(1, Math.max(0, offset / length)).toFixed(4));
  return {
    type,
    x1: getFraction(start.x, size.width),
    y1: getFraction(start.y, size.height),
    x2: getFraction(end.x, size.width),
    y2: getFraction(end.y, size.height),
  };
}

function buildArrowPath(tail, tip, lineWidth) {
  const angle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const getHeadPoint = (sideOffset) => ({
    x: tip.x - lineWidth * (HEAD_LENGTH * Math.cos(angle) + sideOffset * Math.sin(angle)),
    y: tip.y - lineWidth * (HEAD_LENGTH * Math.sin(angle) - sideOffset * Math.cos(angle)),
  });
  const head = [tip, getHeadPoint(HEAD_WIDTH / 2), getHeadPoint(-HEAD_WIDTH / 2)];
  return `M${formatPoint(tail)}L${formatPoint(tip)}M${head.map(formatPoint).join('L')}Z`;
}

function buildEllipsePath(start, end, lineWidth) {
  const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  // Without a minimum radius, a vertical drag would draw a dot.
  const getRadius = (axis) => Math.max(lineWidth, Math.abs(end[axis] - center[axis]));
  const radii = { x: getRadius('x'), y: getRadius('y') };
  const left = formatPoint({ x: center.x - radii.x, y: center.y });
  const right = formatPoint({ x: center.x + radii.x, y: center.y });
  const arc = `A${formatPoint(radii)} 0 0 1`;
  return `M${left}${arc} ${right}${arc} ${left}Z`;
}

function formatPoint({ x, y }) {
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}
