export function createFollowFunctions() {
  return {};
}
