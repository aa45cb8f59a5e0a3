const TIMEOUT_MS = 10_000;

export function requestCoordinate() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(({ coords }) => resolve(coords), reject, {
      timeout: TIMEOUT_MS,
    });
  });
}
