import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

/** A question for the owner. `acceptAction`, which writes, and `otherAction` hold Button props. */
export default function PromptCard({ icon, title, message, detail, acceptAction, otherAction }) {
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} color="warning" />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText>{message}</AppText>
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button isCompact variant="secondary" style={styles.action} {...otherAction} />
        <Button isCompact isDisabled={!isOnline} style={styles.action} {...acceptAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
