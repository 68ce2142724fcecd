import { getEffectiveStatus } from '../../functions/shared/savedEvents';
import SaveButton from '../schedule/SaveButton';
import EventRow from './EventRow';

/** An EventRow with a Save button, unless the event is cancelled, hidden or on a closed date. */
export default function SavableEventRow({ event, business, ...rowProps }) {
  const isScheduled = getEffectiveStatus(event, business) === 'scheduled';
  return (
    <EventRow
      event={event}
      business={business}
      accessory={isScheduled && <SaveButton isIconOnly event={event} business={business} />}
      {...rowProps}
    />
  );
}
