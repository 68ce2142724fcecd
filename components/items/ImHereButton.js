import { useNavigation } from '@react-navigation/native';
import { useNowMs } from '../../contexts/ClockContext';
import useIsOnline from '../../hooks/useIsOnline';
import { findMovablePopup } from '../../utils/popupForm';
import Button from '../ui/Button';

/** Opens the sheet that starts a popup at the device's position, or moves the active one there. */
export default function ImHereButton({ business, popups, ...buttonProps }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasActivePopup = findMovablePopup(popups, useNowMs()) !== null;
  return (
    <Button
      icon="navigate"
      label={hasActivePopup ? 'I’ve moved' : 'I’m here'}
      variant={hasActivePopup ? 'secondary' : 'primary'}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('ImHere', { businessId: business.id, isMoving: hasActivePopup })}
      {...buttonProps}
    />
  );
}
