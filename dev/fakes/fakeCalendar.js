// TODO
export function createFakeCalendar() {
  return {};
}
