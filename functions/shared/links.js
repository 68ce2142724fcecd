// The app's routes and the share pages use the same paths.

export function getBusinessLink(baseUrl, businessId) {
  return `${baseUrl}/business/${businessId}`;
}

export function getEventLink(baseUrl, eventId) {
  return `${baseUrl}/event/${eventId}`;
}
