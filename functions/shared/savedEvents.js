/** Returns the part of a saved event that copies the `event` and `business` models. */
export function buildSavedEventCopy(event, business) {
  return {
    businessId: business.id,
    businessName: business.name,
    category: business.category,
    timezone: business.timezone,
    title: event.title,
    type: event.type,
    start: new Date(event.startMs),
    end: new Date(event.endMs),
    cover: event.cover,
    photoUrl: event.photoUrl ?? business.photoUrls[0] ?? null,
    status: event.hidden || business.hidden ? 'unavailable' : event.status,
    removedAt: null,
  };
}
