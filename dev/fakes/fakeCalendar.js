/** A calendar whose form is always saved. `addedEvents` records the entries. */
export function createFakeCalendar() {
  const addedEvents = [];
  return {
    addedEvents,
    async addEvent(entry) {
      addedEvents.push(entry);
      return 'saved';
    },
  };
}
