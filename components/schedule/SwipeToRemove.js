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
export default function SwipeToRemove({ itemId, isEnabled, onRemove, children }) {
  const swipeableRef = useRef(null);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  const handleOpen = useCallback(() => {
    onRemove();
    // The row stays mounted if the removal is refused.
    swipeableRef.current?.close();
  }, [onRemove]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      renderRightActions={renderRemoveAction}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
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
