export function createScheduleFunctions() {
  return {};
}
