/** Returns the SVG text of a site photo. */
export function drawSampleScene({ seed, width, height }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 1000 1000" preserveAspectRatio="xMidYMid slice">
    <rect width="1000" height="1000" fill="hsl(${(seed * 47) % 360}, 12%, 70%)"/>
    <rect y="430" width="1000" height="140" fill="#35668f"/>
    <rect x="${300 + ((seed * 37) % 400)}" y="360" width="70" height="280" fill="#274b69"/>
  </svg>`;
}
