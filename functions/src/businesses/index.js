export function createBusinessFunctions() {
  return {};
}
