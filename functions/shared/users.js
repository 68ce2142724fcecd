export function buildUserDocument({ userId, homeCity }, nowMs) {
  return {
    authId: userId,
    displayName: null,
    homeCity,
    pushToken: null,
    notifyLive: true,
    notifyNearby: false,
    lastLocation: null,
    role: 'member',
    createdAt: new Date(nowMs),
  };
}
