import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../contexts/ThemeContext';
import PickerField from '../ui/PickerField';
import LocationPicker from './LocationPicker';

/**
 * Chooses a `{ lat, lng, label }` in `city` by address search, pin drop or the device's position.
 * The picker is a Modal and not a route, so that it also opens from a sheet.
 */
export default function LocationField({ city, value, onChange, ...fieldProps }) {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(location) {
    closePicker();
    onChange(location);
  }

  return (
    <>
      <PickerField
        icon="location-outline"
        valueText={value?.label}
        placeholder="Search or drop a pin"
        onPress={openPicker}
        {...fieldProps}
      />
      <Modal
        visible={isOpen && Boolean(city)}
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'fade' : 'slide'}
        onRequestClose={closePicker}
      >
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <LocationPicker city={city} value={value} onConfirm={handleConfirm} onClose={closePicker} />
      </Modal>
    </>
  );
}
