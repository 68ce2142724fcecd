import { useNowMs } from '../../contexts/ClockContext';
import { useConfirmation } from '../../contexts/DialogContext';
import { countDaysBetween, getCalendarDate } from '../../functions/shared/cityTime';
import { createPopupSchema, getLastPopupDate } from '../../functions/shared/schemas/items';
import useItemForm from '../../hooks/useItemForm';
import { useSavePopup } from '../../hooks/useItemWrites';
import { useUserPosition } from '../../hooks/useLocation';
import useLocationSuggestions from '../../hooks/useLocationSuggestions';
import { buildPreviewPopup, getPopupFormValues, isFutureDevicePosition } from '../../utils/popupForm';
import { countPopupWeeks } from '../../utils/weeklySeries';
import PopupRow from '../business/PopupRow';
import DateTimeField from '../ui/DateTimeField';
import ItemEditorFrame from './ItemEditorFrame';
import LocationFields from './LocationFields';
import RepeatFields from './RepeatFields';
import TimeRangeFields from './TimeRangeFields';

const DEVICE_POSITION_CONFIRMATION = {
  title: 'Use where you are now?',
  message: 'Everyone will see this exact spot as a future stop. Check that it isn’t your home.',
  confirmLabel: 'Use this spot',
  cancelLabel: 'Choose another',
};

export default function PopupForm({ editor }) {
  const { business, city, item, followingItems, maxWeekCount } = editor;
  const { timezone } = business;
  const nowMs = useNowMs();
  const requestConfirmation = useConfirmation();
  const saveMutation = useSavePopup(editor);
  const position = useUserPosition();
  const { deviceLocation, recentLocations } = useLocationSuggestions(business.id, city, item ? null : position);
  const followingDayCount = followingItems.length > 0 ? countDaysBetween(item.date, followingItems.at(-1).date) : 0;
  const form = useItemForm(
    createPopupSchema({ nowMs, timezone, maxWeekCount, deviceLocation, savedDate: item?.date, followingDayCount }),
    getPopupFormValues(item, nowMs, timezone),
  );
  const { values, errors, changeValues } = form;
  const previewPopup = buildPreviewPopup({ ...values, location: values.location ?? deviceLocation }, item, timezone);
  const countWeeksFrom = (date) => Math.max(Math.min(countPopupWeeks(date, nowMs, timezone), maxWeekCount), 1);

  async function savePopup(validValues) {
    const needsConfirmation = isFutureDevicePosition(validValues, nowMs, timezone);
    if (!needsConfirmation || (await requestConfirmation(DEVICE_POSITION_CONFIRMATION)))
      saveMutation.mutate(validValues);
  }

  return (
    <ItemEditorFrame
      editor={editor}
      form={form}
      saveMutation={saveMutation}
      onSubmit={savePopup}
      preview={<PopupRow popup={previewPopup} business={business} />}
    >
      <LocationFields form={form} city={city} deviceLocation={deviceLocation} recentLocations={recentLocations} />
      <DateTimeField
        mode="date"
        label="Date"
        value={values.date}
        error={errors.date}
        minDate={getCalendarDate(nowMs, timezone)}
        maxDate={getLastPopupDate(nowMs, timezone)}
        onChange={(date) => changeValues({ date, weekCount: Math.min(values.weekCount, countWeeksFrom(date)) })}
      />
      <TimeRangeFields form={form} />
      <RepeatFields form={form} editor={editor} startDate={values.date} maxWeekCount={countWeeksFrom(values.date)} />
    </ItemEditorFrame>
  );
}
