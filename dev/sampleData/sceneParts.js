// SVG fragments in a 1000 by 1000 coordinate system. The referenced IDs are in SCENE_DEFINITIONS.

export const SCENE_DEFINITIONS = `<defs>
  <linearGradient id="cylinder" x2="0" y2="1">
    <stop stop-opacity=".35"/><stop offset=".22" stop-color="#fff" stop-opacity=".42"/>
    <stop offset=".45" stop-color="#888" stop-opacity="0"/><stop offset="1" stop-opacity=".7"/>
  </linearGradient>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#6fa3d4"/><stop offset="1" stop-color="#e4edf1"/>
  </linearGradient>
  <radialGradient id="shadow"><stop stop-opacity=".6"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <radialGradient id="rust">
    <stop stop-color="#7d3a12" stop-opacity=".9"/><stop offset="1" stop-color="#b5651d" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="lighting" cx=".42" cy=".38" r=".8">
    <stop stop-color="#fff4dc" stop-opacity=".12"/><stop offset=".5" stop-color="#888" stop-opacity="0"/>
    <stop offset="1" stop-opacity=".45"/>
  </radialGradient>
</defs>`;

/** Concatenates `drawItem(index)` for each index below `count`. */
export function drawSeries(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Draws a horizontal cylinder that fills the box `[x, y, width, height]`. */
export function drawCylinder([x, y, width, height], color) {
  const geometry = `x="${x}" y="${y}" width="${width}" height="${height}" rx="8"`;
  return `<rect ${geometry} fill="${color}"/><rect ${geometry} fill="url(#cylinder)"/>`;
}

/** Scatters rust stains over the box `[x, y, width, height]`. */
export function drawRust([x, y, width, height], getRandom) {
  return drawSeries(
    16,
    () => `<ellipse cx="${getRandom(x, x + width)}" cy="${getRandom(y, y + height)}"
      rx="${getRandom(6, 26)}" ry="${getRandom(10, 36)}" fill="url(#rust)"/>`,
  );
}

export function drawConcreteWall(getRandom) {
  const stains = drawSeries(
    10,
    () => `<ellipse cx="${getRandom(0, 1000)}" cy="${getRandom(0, 1000)}"
      rx="${getRandom(30, 140)}" ry="${getRandom(120, 300)}" fill="url(#shadow)" opacity=".14"/>`,
  );
  const pores = drawSeries(120, () => `M${getRandom(0, 1000)} ${getRandom(0, 1000)}h2`);
  return `<rect width="1000" height="1000" fill="hsl(${getRandom(30, 60)}, 9%, ${getRandom(64, 74)}%)"/>
    ${stains}
    <path d="M0 250H1000M0 740H1000M170 0V1000M840 0V1000${pores}" stroke="#000"
      stroke-opacity=".14" stroke-width="4" stroke-linecap="round"/>`;
}

export function drawBrickWall(getRandom) {
  const drawBrick = (row, column) => `<rect x="${column * 160 - (row % 2) * 80}" y="${row * 64}"
    width="151" height="55" rx="3" fill="hsl(${getRandom(10, 22)}, 40%, ${getRandom(38, 50)}%)"/>`;
  return `<rect width="1000" height="1000" fill="#c2b8a8"/>
    ${drawSeries(16, (row) => drawSeries(7, (column) => drawBrick(row, column)))}`;
}

/** Draws a pressure dial of radius 100 at the origin. */
export function drawDial(getRandom) {
  const ticks = drawSeries(
    41,
    (index) => `<path d="M0 -80v${index % 5 === 0 ? 14 : 7}" stroke="#222" stroke-width="1.4"
      transform="rotate(${index * 6.75 - 135})"/>`,
  );
  return `<circle r="100" fill="#c5cacd"/><circle r="100" fill="url(#cylinder)"/>
    <circle r="88" fill="#f4f1e7" stroke="#4a4f53" stroke-width="3"/>
    <path d="M76 0A76 76 0 0 1 54 54" fill="none" stroke="#c8372d" stroke-width="8"/>
    ${ticks}
    <path d="M-3 22L0 -72L3 22Z" fill="#16181a" transform="rotate(${getRandom(-70, 100)})"/>
    <circle r="7" fill="#a8893f" stroke="#222" stroke-width="2"/>
    <path d="M-82 14A84 84 0 0 1 40 -73Q-40 -50 -82 14" fill="#fff" opacity=".35"/>`;
}
