// TODO
const NONE = new Set();

export function useBlockedBusinessIds() {
  return NONE;
}
