import { StyleSheet, View } from 'react-native';
import { ITEM_COLLECTION_DETAILS } from '../../constants/itemCollections';
import { addDays, formatDate } from '../../functions/shared/cityTime';
import { DEFAULT_WEEK_COUNT } from '../../utils/weeklySeries';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import InlineError from '../ui/InlineError';
import ListRow from '../ui/ListRow';
import SwitchRow from '../ui/SwitchRow';

const MIN_WEEK_COUNT = 2;

function WeekCountRow({ weekCount, maxWeekCount, startDate, onChange }) {
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        variant="tinted"
        icon="remove"
        label="One week fewer"
        isDisabled={weekCount <= MIN_WEEK_COUNT}
        onPress={() => onChange(weekCount - 1)}
      />
      <IconButton
        variant="tinted"
        icon="add"
        label="One week more"
        isDisabled={weekCount >= maxWeekCount}
        onPress={() => onChange(weekCount + 1)}
      />
    </View>
  );
  return (
    <ListRow
      aria-live="polite"
      title={`For ${weekCount} weeks`}
      subtitle={`Through ${formatDate(addDays(startDate, 7 * (weekCount - 1)), 'MMM D')}`}
      accessory={stepper}
    />
  );
}

/** Repeats the item weekly or, when later weeks already exist, applies the changes to them too. */
export default function RepeatFields({ form, editor, startDate, maxWeekCount }) {
  const { values, errors, changeValues } = form;
  const { collectionName, item, followingItems } = editor;
  const { noun } = ITEM_COLLECTION_DETAILS[collectionName];
  const isRepeating = values.weekCount > 1;

  if (followingItems.length > 0) {
    return (
      <Card isList>
        <SwitchRow
          icon="repeat"
          title="Change following weeks too"
          subtitle={
            values.shouldUpdateFollowing
              ? `This ${noun} and ${followingItems.length} more`
              : `Only this week’s ${noun} changes`
          }
          value={values.shouldUpdateFollowing}
          onChange={(shouldUpdateFollowing) => changeValues({ shouldUpdateFollowing })}
        />
      </Card>
    );
  }
  // Repeating a hidden item would publish copies of it.
  if (item?.hidden) return null;

  const canRepeat = maxWeekCount >= MIN_WEEK_COUNT;
  return (
    <Card isList>
      <SwitchRow
        icon="repeat"
        title={item?.seriesId ? 'Keep repeating' : 'Repeats weekly'}
        subtitle={canRepeat ? `Every ${formatDate(startDate, 'dddd')}` : 'There’s no room to add another week'}
        value={isRepeating}
        isDisabled={!canRepeat && !isRepeating}
        onChange={(isOn) => changeValues({ weekCount: isOn ? Math.min(DEFAULT_WEEK_COUNT, maxWeekCount) : 1 })}
      />
      {isRepeating && (
        <WeekCountRow
          weekCount={values.weekCount}
          maxWeekCount={maxWeekCount}
          startDate={startDate}
          onChange={(weekCount) => changeValues({ weekCount })}
        />
      )}
      <InlineError message={errors.weekCount} style={styles.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: 8 },
  error: { paddingBottom: 8 },
});
