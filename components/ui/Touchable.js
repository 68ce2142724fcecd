import { Pressable, StyleSheet } from 'react-native';

/** A button that dims while pressed or disabled. */
export default function Touchable({ role = 'button', isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
