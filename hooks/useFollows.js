// TODO
const NONE = new Set();

export function useFollowedBusinessIds() {
  return NONE;
}
