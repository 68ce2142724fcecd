// TODO
export function createFakePhotoPicker() {
  return {};
}
