export function createDevLoginFunctions() {
  return {};
}
