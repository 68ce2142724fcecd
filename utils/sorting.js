export function sortByName(models) {
  return [...models].sort((first, second) => first.name.localeCompare(second.name));
}
