export function createGeocodingFunctions() {
  return {};
}
