import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import { changeLocation } from '../../utils/itemLocations';
import LocationField from '../location/LocationField';
import ChipGroup from '../ui/ChipGroup';
import FormTextField from '../ui/FormTextField';

/** A form's `location` and `customLabel`. `deviceLocation` shows until the owner chooses another. */
export default function LocationFields({ form, city, deviceLocation, recentLocations = [], isLocating, hint }) {
  const { control, values, errors, changeValues } = form;
  const location = values.location ?? deviceLocation;
  const selectLocation = (newLocation) => changeValues(changeLocation(values, newLocation));

  return (
    <>
      <LocationField
        city={city}
        label="Location"
        value={location}
        placeholder={isLocating ? 'Finding where you are…' : 'Search or drop a pin'}
        hint={location?.isDevicePosition ? 'This is where you are now. Tap to change it.' : hint}
        error={!location && errors.location}
        onChange={selectLocation}
      />
      {recentLocations.length > 0 && (
        <ChipGroup
          options={recentLocations.map(({ label }) => ({
            value: label,
            label,
            icon: 'time-outline',
            accessibilityHint: 'A recent location',
          }))}
          selectedValues={[values.location?.label]}
          onToggle={(label) => selectLocation(recentLocations.find((recent) => recent.label === label))}
        />
      )}
      {location && (
        <FormTextField
          control={control}
          name="customLabel"
          label="Spot name (optional)"
          placeholder={location.label}
          characterLimit={MAX_TEXT_LENGTH.locationLabel}
          returnKeyType="done"
        />
      )}
    </>
  );
}
