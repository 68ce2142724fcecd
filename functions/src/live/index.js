export function createLiveFunctions() {
  return {};
}
