export function createPhotoFunctions() {
  return {};
}
