import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import useIsOnline from '../../hooks/useIsOnline';
import { isConfirmationDue } from '../../utils/todayItems';
import SpecialCard from '../business/SpecialCard';
import Button from '../ui/Button';
import HiddenNotice from './HiddenNotice';
import ItemActionButton from './ItemActionButton';

export default function OwnedSpecialCard({ special, business, actions, onEdit }) {
  const isOnline = useIsOnline();
  const isDue = isConfirmationDue(special, useNowMs(), business.timezone);
  return (
    <SpecialCard special={special} business={business}>
      <HiddenNotice item={special} style={styles.notice} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="pencil"
          label="Edit"
          aria-label={`Edit: ${special.title}`}
          onPress={onEdit}
        />
        <ItemActionButton collectionName="specials" item={special} business={business} actions={actions} />
        {isDue && (
          <Button
            isCompact
            label="Still correct"
            aria-label={`Still correct: ${special.title}`}
            isDisabled={!isOnline}
            onPress={() => actions.confirmSpecial(special)}
          />
        )}
      </View>
    </SpecialCard>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 6 },
  actions: { marginTop: 8, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
