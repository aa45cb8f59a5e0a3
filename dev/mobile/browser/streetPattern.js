// A drawn town. It tiles, because roads and river cross opposite edges at the same offset.
const TILE_SIZE = 720;

const THEMES = {
  light: { land: "#E8EDEF", road: "#FFFFFF", park: "#CFE9CF", water: "#B3E0F2" },
  dark: { land: "#1C2429", road: "#323E46", park: "#1F3A2A", water: "#17405A" },
};

const SIDE_STREETS = [
  "M40 0 62 240 28 500 40 720",
  "M128 0 150 200 118 470 128 720",
  "M214 0 236 260 204 520 214 720",
  "M410 0 396 230 432 500 410 720",
  "M500 0 520 300 488 540 500 720",
  "M668 0 650 280 684 520 668 720",
  "M0 44 250 22 520 66 720 44",
  "M0 210 260 186 500 226 720 210",
  "M0 292 230 312 520 274 720 292",
  "M0 452 280 432 540 470 720 452",
  "M0 672 240 690 500 654 720 672",
  "M150 200 318 330",
  "M520 300 650 210",
  "M62 240 0 330M720 330 684 400",
];
const MAIN_ROADS = [
  "M306 0C290 200 336 420 306 720",
  "M590 0C606 260 570 480 590 720",
  "M0 128C220 90 480 166 720 128",
  "M0 376C240 398 480 354 720 376",
];
const PARKS = [
  "M424 146 560 160 548 262 414 244Z",
  "M70 396 190 404 180 500 56 482Z",
  "M612 300 696 306 690 356 606 350Z",
  "M160 40 270 34 268 92 168 96Z",
];
const RIVER =
  "M-120 590C-60 600-40 596 0 590 150 566 230 640 380 600S570 614 720 590 780 580 840 580";

/** Returns a CSS `background-image`. `scheme` is "light" or "dark". */
export function buildStreetPattern(scheme) {
  const { land, road, park, water } = THEMES[scheme];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}" fill="none" stroke-linejoin="round" stroke-linecap="square">
    <rect width="100%" height="100%" fill="${land}"/>
    <path d="${SIDE_STREETS.join("")}" stroke="${road}" stroke-width="3"/>
    <path d="${SIDE_STREETS.join("")}" stroke="${road}" stroke-width="2" transform="matrix(0 1 1 0 0 0)"/>
    <path d="${PARKS.join("")}" fill="${park}" stroke="${park}" stroke-width="16"/>
    <path d="${RIVER}" stroke="${water}" stroke-width="28"/>
    <path d="${MAIN_ROADS.join("")}" stroke="${road}" stroke-width="9"/>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}
