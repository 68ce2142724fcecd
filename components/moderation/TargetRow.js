import { StyleSheet, View } from 'react-native';
import { TARGET_TYPES } from '../../constants/moderation';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import ActionButton from './ActionButton';
import InstantActionButton from './InstantActionButton';
import ModerationPhoto from './ModerationPhoto';

const LEADING_SIZE = 48;

/** A `target` with Hide, or with its reason and Unhide when `target.hiddenReason` is set. */
export default function TargetRow({ target, detail }) {
  const { targetType, targetId, targetSummary, hiddenReason } = target;
  return (
    <View style={styles.row}>
      {targetType === 'photo' ? (
        <ModerationPhoto photoId={targetId} style={styles.photo} />
      ) : (
        <IconTile
          icon={TARGET_TYPES[targetType].icon}
          color={hiddenReason ? 'textMuted' : 'link'}
          size={LEADING_SIZE}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label">{targetType === 'business' ? 'The whole listing' : targetSummary}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
        {Boolean(hiddenReason) && (
          <AppText variant="detail" color="warning">
            Hidden: {hiddenReason}
          </AppText>
        )}
      </View>
      {hiddenReason ? (
        <InstantActionButton action="unhide" label="Unhide" target={target} />
      ) : (
        <ActionButton action="hide" label="Hide" variant="dangerText" target={target} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: LEADING_SIZE, height: LEADING_SIZE },
  text: { flex: 1 },
});
