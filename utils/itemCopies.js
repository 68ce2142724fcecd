/** Adds the fields that an item's copy in `upcomingItems` lacks. Only visible, scheduled items are copied. */
export function completeItemCopy(itemCopy, businessId) {
  return { businessId, description: '', photoUrl: null, hidden: false, status: 'scheduled', ...itemCopy };
}

/** Returns the `{ event, business }` that a saved event describes, or null if it is no longer available. */
export function expandSavedEvent(savedEvent) {
  const { eventId, businessId, businessName, category, timezone, status } = savedEvent;
  const { title, type, startMs, endMs, cover, photoUrl } = savedEvent;
  if (status === 'removed' || status === 'unavailable') return null;
  return {
    event: completeItemCopy({ id: eventId, title, type, startMs, endMs, cover, photoUrl, status }, businessId),
    business: { id: businessId, name: businessName, category, timezone, address: null, photoUrls: [] },
  };
}
