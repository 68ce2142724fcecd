/** A clock that starts at `startMs` and then runs at the real rate. */
export function createFakeClock(startMs = Date.now()) {
  let offsetMs = startMs - Date.now();
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNowMs(nowMs) {
      offsetMs = nowMs - Date.now();
    },
  };
}
