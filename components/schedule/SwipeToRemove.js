import { useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const REMOVAL_DISTANCE = 110;
const SPRING_OPTIONS = { overshootClamping: true, stiffness: 900, damping: 70, mass: 1 };

function RemoveAction({ translation }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, -translation.get() / REMOVAL_DISTANCE) }));
  return (
    <Animated.View aria-hidden style={[styles.action, { backgroundColor: colors.danger }, animatedStyle]}>
      <Icon name="trash" color="onBrand" />
      <AppText variant="label" color="onBrand">
        Remove
      </AppText>
    </Animated.View>
  );
}

function renderRemoveAction(progress, translation) {
  return <RemoveAction translation={translation} />;
}

/** Calls `onRemove` when the row is swiped to the left. `itemId` tells a recycled row that its item changed. */
export default function SwipeToRemove({ itemId, onRemove, children }) {
  const { colors } = useTheme();
  const swipeableRef = useRef(null);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  const handleOpen = useCallback(() => {
    onRemove();
    // The row stays mounted offline, and if the removal is refused.
    swipeableRef.current?.close();
  }, [onRemove]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      renderRightActions={renderRemoveAction}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.backing, { backgroundColor: colors.background }]}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  // Keeps the action from showing through a pressed, translucent row.
  backing: { borderRadius: RADIUS.medium },
  action: {
    flex: 1,
    paddingRight: 18,
    borderRadius: RADIUS.medium,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
