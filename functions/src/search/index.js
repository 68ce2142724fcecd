export function createSearchFunctions() {
  return {};
}
