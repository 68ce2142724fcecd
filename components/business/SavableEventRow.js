import SaveButton from '../schedule/SaveButton';
import EventRow from './EventRow';

/** An EventRow with a Save button, unless the event is cancelled. */
export default function SavableEventRow({ event, business, ...rowProps }) {
  return (
    <EventRow
      event={event}
      business={business}
      accessory={event.status !== 'cancelled' && <SaveButton isIconOnly event={event} business={business} />}
      {...rowProps}
    />
  );
}
