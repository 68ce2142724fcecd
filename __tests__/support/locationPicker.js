import { press } from './interactions';
import { panMap } from './TestMap';

/** Opens the LocationField named `label`, drags the map to `position` and confirms. */
export async function pickLocation(label, position) {
  await press(label);
  await panMap(position);
  await press('Use this location');
}
