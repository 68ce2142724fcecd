// TODO
export function createFakePasskeys() {
  return {};
}
