/** Returns the `{ title, body, data }` that announces a live `business`, as a push or an in-app banner. */
export function buildLiveNotification({ id, name, liveMessage }, { isNearby } = {}) {
  return {
    title: `${name} is live${isNearby ? ' near you' : ''}`,
    body: liveMessage ?? 'Something’s on right now. Come take a look.',
    data: { type: 'live', businessId: id },
  };
}
