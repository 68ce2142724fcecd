export function createOwnerFunctions() {
  return {};
}
