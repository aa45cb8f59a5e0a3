// A grid of cells about 500 m square. Mirrors the server's `sharing/areas.py`, which explains it.
const ROW_COUNT = 40_000;

export const CELL_SIZE_KM = 0.5;
export const KM_PER_LATITUDE_DEGREE = 111.2;

/** Returns the ID of the cell that contains a coordinate. Only this ID leaves the phone. */
export function getAreaCell({ latitude, longitude }) {
  const row = Math.min(Math.floor(((latitude + 90) / 180) * ROW_COUNT), ROW_COUNT - 1);
  const columnCount = countColumns(row);
  const column = Math.floor(((longitude + 180) / 360) * columnCount) % columnCount;
  // A map that is panned west across the 180th meridian reports longitudes below -180.
  return `${row}:${(column + columnCount) % columnCount}`;
}

export function getCellCenter(cell) {
  const [row, column] = cell.split(":").map(Number);
  const longitude = ((column + 0.5) / countColumns(row)) * 360 - 180;
  return { latitude: getRowLatitude(row), longitude };
}

/** Returns the length of a degree of longitude, as a fraction of that at the equator. */
export function getLongitudeScale(latitude) {
  return Math.cos((latitude * Math.PI) / 180);
}

function getRowLatitude(row) {
  return ((row + 0.5) / ROW_COUNT) * 180 - 90;
}

function countColumns(row) {
  return Math.floor(2 * ROW_COUNT * getLongitudeScale(getRowLatitude(row)));
}
