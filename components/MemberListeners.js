import { useBlocks } from '../hooks/useBlocks';
import { useFollows } from '../hooks/useFollows';
import { useSavedEvents } from '../hooks/useSavedEvents';

/** Keeps the member's lists in the query cache, so that any number of buttons share one listener per list. */
export default function MemberListeners() {
  useBlocks();
  useFollows();
  useSavedEvents();
  return null;
}
