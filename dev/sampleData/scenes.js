import {
  drawBrickWall,
  drawConcreteWall,
  drawCylinder,
  drawDial,
  drawRust,
  drawSeries,
} from './sceneParts';

const STEEL = '#9aa1a6';
const BRASS = '#b08d3c';
const PAINT_COLORS = ['#1f62a3', '#2c7560', '#35708c'];

function selectPaintColor(getRandom) {
  return PAINT_COLORS[getRandom(0, PAINT_COLORS.length - 1)];
}

function drawPump(getRandom) {
  const paint = selectPaintColor(getRandom);
  return `${drawConcreteWall(getRandom)}
    <rect y="660" width="1000" height="340" fill="#6f716e"/>
    <path d="M0 850H1000" stroke="#d8b02c" stroke-width="20"/>
    <ellipse cx="520" cy="770" rx="470" ry="65" fill="url(#shadow)"/>
    <path d="M170 725H870V770H170Z" fill="#30363b"/><path d="M200 690H840L870 725H170Z" fill="#555d63"/>
    <path d="M260 710l20 -90h80l20 90ZM580 710l20 -90h160l20 90Z" fill="#22384a"/>
    ${drawCylinder([-20, 495, 280, 100], STEEL)}
    <g transform="rotate(-90)">
      ${drawCylinder([-440, 280, 460, 80], STEEL)}${drawCylinder([-375, 248, 36, 144], paint)}
    </g>
    <path d="M360 310H460V270" fill="none" stroke="${BRASS}" stroke-width="12"/>
    <g transform="translate(460 240) scale(.52)">${drawDial(getRandom)}</g>
    ${drawCylinder([170, 460, 36, 170], paint)}${drawCylinder([380, 500, 180, 90], paint)}
    ${drawCylinder([245, 410, 150, 260], paint)}${drawCylinder([440, 480, 85, 130], '#e3a81e')}
    ${drawCylinder([550, 425, 240, 235], paint)}
    <path d="${drawSeries(11, (index) => `M570 ${443 + index * 20}H775`)}" stroke="#000"
      stroke-opacity=".35" stroke-width="7"/>
    ${drawCylinder([780, 418, 66, 249], '#39424a')}${drawCylinder([615, 375, 105, 54], paint)}
    <rect x="630" y="515" width="84" height="48" rx="3" fill="#d5d8d9"/>
    <path d="M640 528h64m-64 12h44m-44 12h56" stroke="#555" stroke-width="4"/>
    ${drawRust([265, 590, 110, 90], getRandom)}`;
}

function drawFlange(getRandom) {
  const paint = selectPaintColor(getRandom);
  const drawBolt = (y) =>
    drawCylinder([365, y + 10, 270, 28], STEEL) + drawCylinder([390, y, 220, 48], '#7d8286');
  return `${drawConcreteWall(getRandom)}
    <ellipse cx="520" cy="640" rx="850" ry="150" fill="url(#shadow)"/>
    <ellipse cx="520" cy="850" rx="90" ry="260" fill="url(#rust)" opacity=".55"/>
    ${drawCylinder([-20, 350, 1040, 250], paint)}
    ${[262, 345, 451, 557, 640].map(drawBolt).join('')}
    <rect x="490" y="255" width="20" height="440" fill="#1b1b1b"/>
    ${drawCylinder([428, 235, 66, 480], paint)}${drawCylinder([506, 235, 66, 480], paint)}
    ${drawRust([480, 380, 40, 260], getRandom)}${drawRust([445, 600, 110, 90], getRandom)}
    <path d="${drawSeries(3, (index) => `M500 ${714 + index * 52}c-22 38 22 38 0 0`)}" fill="#dcedf5"
      stroke="#6d8c9c" stroke-width="2"/>`;
}

function drawGauge(getRandom) {
  return `${drawConcreteWall(getRandom)}
    <circle cx="545" cy="480" r="320" fill="url(#shadow)"/>
    <g transform="rotate(-90)">
      ${drawCylinder([-780, 470, 160, 60], BRASS)}${drawCylinder([-730, 448, 50, 104], BRASS)}
    </g>
    ${drawCylinder([-20, 760, 1040, 150], selectPaintColor(getRandom))}
    ${drawRust([440, 785, 120, 50], getRandom)}
    <g transform="translate(500 420) scale(2.3)">${drawDial(getRandom)}</g>`;
}

function drawCrackedWall(getRandom) {
  const drawCrack = (x, y, segmentCount) =>
    `M${x} ${y}${drawSeries(segmentCount, () => `l${getRandom(-18, 30)} ${getRandom(12, 34)}`)}`;
  return `${drawConcreteWall(getRandom)}
    <ellipse cx="560" cy="760" rx="280" ry="330" fill="url(#shadow)" opacity=".45"/>
    <g fill="none" stroke="#2b2621" stroke-linejoin="bevel">
      <path d="${drawCrack(500, 480, 26)}" stroke-width="12"/>
      <path d="${drawCrack(500, 480, 26)}" stroke-width="8" transform="rotate(180 500 480)"/>
      <path d="${drawCrack(500, 480, 14)}" stroke-width="3" transform="rotate(65 500 480)"/>
      <path d="${drawCrack(500, 480, 12)}" stroke-width="3" transform="rotate(240 500 480)"/>
    </g>
    <rect x="335" y="462" width="340" height="56" opacity=".3"/>
    <rect x="330" y="454" width="340" height="56" fill="#f0c52e"/>
    <path d="${drawSeries(31, (index) => `M${350 + index * 10} 454v${index % 5 === 0 ? 30 : 16}`)}"
      stroke="#222" stroke-width="2"/>`;
}

function drawRoof(getRandom) {
  const missingColumn = getRandom(4, 6);
  const drawTile = (row, column) => {
    const isMissing = column === missingColumn && (row === 2 || row === 3);
    const color = isMissing ? '#241d19' : `hsl(${getRandom(12, 20)}, 50%, ${getRandom(42, 52)}%)`;
    return `<path d="M${column * 96 - (row % 2) * 48} ${370 + row * 72}h96v84q-48 26 -96 0Z"
      fill="${color}" stroke="#4a2416" stroke-width="4"/>`;
  };
  const drawTree = (index) => `<circle cx="${index * 36}" cy="${getRandom(340, 390)}"
    r="${getRandom(30, 60)}" fill="hsl(110, 20%, ${getRandom(30, 42)}%)"/>`;
  return `<rect width="1000" height="420" fill="url(#sky)"/>${drawSeries(29, drawTree)}
    ${drawSeries(9, (index) => drawSeries(11, (column) => drawTile(8 - index, column)))}
    ${drawSeries(7, (index) => drawCylinder([index * 150 - 20, 352, 152, 46], '#a5502e'))}
    <ellipse cx="770" cy="530" rx="110" ry="36" fill="url(#shadow)"/>
    <path d="M685 470h100l16 66H669Z" fill="#5d6469"/>
    <g transform="rotate(-90)">
      ${drawCylinder([-510, 705, 270, 60], STEEL)}${drawCylinder([-250, 685, 40, 100], STEEL)}
    </g>`;
}

function drawMeterCabinet(getRandom) {
  const drawMeter = (index) => `<g transform="translate(${290 + index * 148} 270)">
    <path d="M40 180V310" stroke="#6b3f24" stroke-width="10"/>
    <path d="M84 180V310" stroke="#23548f" stroke-width="10"/>
    <rect width="124" height="190" rx="10" fill="#eeeeea" stroke="#333" stroke-width="2"/>
    <rect x="14" y="24" width="96" height="44" fill="#a9bd9c" stroke="#333" stroke-width="3"/>
    <path d="M24 34h13v12H24v12h13m9 -24v24m10 -24h13v24H56Zm22 0h13v24" fill="none" stroke="#222"
      stroke-width="3"/>
    <path d="M16 92h70m-70 14h50m-66 44h124" stroke="#999" stroke-width="4"/>
    <circle cx="100" cy="120" r="6" fill="#d23b2e"/></g>`;
  const drawBreaker = (index) => `<g transform="translate(${290 + index * 42} 560)">
    <rect width="40" height="110" fill="#e4e4df"/>
    <rect x="8" y="${getRandom(0, 5) === 0 ? 60 : 30}" width="24" height="24" fill="#222"/></g>`;
  return `${drawBrickWall(getRandom)}
    <g transform="rotate(-90)">
      ${drawSeries(3, (index) => drawCylinder([-1020, 340 + index * 140, 260, 40], STEEL))}
    </g>
    <rect x="250" y="225" width="540" height="590" rx="14" opacity=".35"/>
    <rect x="245" y="215" width="510" height="560" rx="4" fill="#646c72" stroke="#c3c8c9" stroke-width="30"/>
    <path d="M230 200L110 150V840L230 790Z" fill="#aeb4b6"/>
    <path d="M170 380l42 92l-84 4Z" fill="#f0c52e" stroke="#222" stroke-width="5"/>
    <path d="M174 412l-12 28h16l-10 26" fill="none" stroke="#222" stroke-width="5"/>
    ${drawSeries(3, drawMeter)}${drawSeries(10, drawBreaker)}
    ${drawRust([560, 750, 190, 25], getRandom)}`;
}

function drawValve(getRandom) {
  const paint = selectPaintColor(getRandom);
  return `${drawBrickWall(getRandom)}
    <ellipse cx="520" cy="630" rx="800" ry="150" fill="url(#shadow)"/>
    ${drawCylinder([-20, 440, 1040, 170], STEEL)}${drawCylinder([270, 410, 460, 230], paint)}
    ${drawCylinder([225, 365, 54, 320], paint)}${drawCylinder([721, 365, 54, 320], paint)}
    ${drawRust([690, 540, 80, 110], getRandom)}
    <circle cx="520" cy="530" r="240" fill="url(#shadow)"/>
    <g transform="translate(500 490) rotate(${getRandom(0, 72)})" fill="none" stroke="#b3281f">
      ${drawSeries(5, (index) => `<path d="M0 0V180" stroke-width="26" transform="rotate(${index * 72})"/>`)}
      <circle r="180" stroke-width="38"/><circle r="185" stroke="#e8796b" stroke-width="7"/>
      <circle r="34" fill="${BRASS}" stroke-width="24"/>
    </g>`;
}

/** Each function takes `getRandom(min, max)`, a source of integers, and returns an SVG fragment. */
export const SCENES = {
  pump: drawPump,
  flange: drawFlange,
  gauge: drawGauge,
  crackedWall: drawCrackedWall,
  roof: drawRoof,
  meterCabinet: drawMeterCabinet,
  valve: drawValve,
};
