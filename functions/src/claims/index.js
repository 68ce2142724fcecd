export function createClaimFunctions() {
  return {};
}
