/** Groups `items` by `seriesId`, in order of first appearance. An item outside a series is a group of one. */
export function groupBySeries(items) {
  const groups = new Map();
  for (const item of items) {
    const key = item.seriesId ?? item.id;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}
