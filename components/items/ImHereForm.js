import { useEffect, useState } from 'react';
import { useNowMs } from '../../contexts/ClockContext';
import { formatTime } from '../../functions/shared/formatting';
import { createCurrentPopupSchema } from '../../functions/shared/schemas/items';
import useEditorExit from '../../hooks/useEditorExit';
import { useLocateUser } from '../../hooks/useGeocoding';
import useItemForm from '../../hooks/useItemForm';
import { useSaveCurrentPopup } from '../../hooks/useItemWrites';
import useLocationSuggestions from '../../hooks/useLocationSuggestions';
import { DEFAULT_POPUP_HOURS, findMovablePopup, getCurrentPopupEndMs } from '../../utils/popupForm';
import AppText from '../ui/AppText';
import DurationField from '../ui/DurationField';
import SubmitButton from '../ui/SubmitButton';
import LocationFields from './LocationFields';

const DURATION_OPTIONS = [1, 2, 3, 4, 6].map((hours) => ({ value: hours, label: `${hours} hr` }));

const DEFAULT_VALUES = { location: null, customLabel: '', durationHours: DEFAULT_POPUP_HOURS };

/** Says why the device's position is not filled in, given the settled `locateMutation`. */
function explainMissingPosition({ isError, data: position }, city) {
  if (isError) return 'We couldn’t find you. Choose your spot instead.';
  return position
    ? `You seem to be outside ${city.name}. Choose your spot instead.`
    : 'Location is off for Flambeau. Choose your spot instead.';
}

/** Starts a popup at the device's position, or moves the active one of `popups` there. */
export default function ImHereForm({ business, city, popups, onDirtyChange }) {
  const nowMs = useNowMs();
  // Read once: the listener shows a new popup before the server has accepted it.
  const [activePopup] = useState(() => findMovablePopup(popups, nowMs));
  const locateMutation = useLocateUser();
  const { mutate: locateUser } = locateMutation;
  const { deviceLocation, recentLocations } = useLocationSuggestions(business.id, city, locateMutation.data);
  const saveMutation = useSaveCurrentPopup(business, activePopup);
  const form = useItemForm(createCurrentPopupSchema({ deviceLocation }), DEFAULT_VALUES);
  const { values, changeValues } = form;
  const hasTypedText = values.customLabel.trim() !== '';
  const hasLocation = Boolean(values.location ?? deviceLocation);
  const isLocating = !hasLocation && (locateMutation.isIdle || locateMutation.isPending);
  const endMs = activePopup?.endMs ?? getCurrentPopupEndMs(nowMs, values.durationHours);
  const endTime = formatTime(endMs, business.timezone);

  useEffect(() => locateUser(), [locateUser]);
  useEffect(() => onDirtyChange(hasTypedText), [onDirtyChange, hasTypedText]);
  useEditorExit({ isDirty: hasTypedText, isSaved: saveMutation.isSuccess, isUnconfirmed: saveMutation.isUnconfirmed });

  return (
    <>
      {activePopup && <AppText color="textMuted">Your pin moves here and stays until {endTime}.</AppText>}
      <LocationFields
        form={form}
        city={city}
        deviceLocation={deviceLocation}
        recentLocations={recentLocations.filter(({ label }) => label !== activePopup?.label)}
        isLocating={isLocating}
        hint={!hasLocation && !isLocating && explainMissingPosition(locateMutation, city)}
      />
      {!activePopup && (
        <DurationField
          label="How long"
          endTime={endTime}
          options={DURATION_OPTIONS}
          value={values.durationHours}
          onChange={(durationHours) => changeValues({ durationHours })}
        />
      )}
      <SubmitButton
        mutation={saveMutation}
        icon="navigate"
        label={activePopup ? 'Move my pin' : 'Put me on the map'}
        isDisabled={isLocating}
        onPress={form.handleSubmit((validValues) => saveMutation.mutate(validValues))}
      />
    </>
  );
}
