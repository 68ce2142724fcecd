import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import Button from './Button';
import WriteStatus from './WriteStatus';

/** A button for a `useOptimisticToggle` result. `variant` applies while it is off, and `icon` is outlined then. */
export default function ToggleButton({ state, onLabel, offLabel, icon, variant = 'primary', style }) {
  const isOnline = useIsOnline();
  return (
    <View style={[styles.container, style]}>
      <Button
        label={state.isOn ? onLabel : offLabel}
        icon={state.isOn ? icon : `${icon}-outline`}
        variant={state.isOn ? 'secondary' : variant}
        isDisabled={!isOnline}
        onPress={state.toggle}
      />
      <WriteStatus error={state.error} style={styles.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  status: { justifyContent: 'center' },
});
