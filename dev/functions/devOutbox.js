export function createDevOutboxFunctions() {
  return {};
}
