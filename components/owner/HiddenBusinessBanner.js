import { StyleSheet } from 'react-native';
import useOpenWebPage from '../../hooks/useOpenWebPage';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

/** Tells an owner why people cannot see `business`. Renders nothing for a visible one. */
export default function HiddenBusinessBanner({ business }) {
  const openWebPage = useOpenWebPage();
  if (!business.hidden) return null;
  return (
    <Card aria-live="polite" style={styles.card}>
      <ListRow icon="eye-off" iconColor="error" title="Your listing is hidden" subtitle={business.hiddenReason} />
      <AppText color="textMuted">People can’t see your page, posts or photos until a moderator restores it.</AppText>
      <Button
        isCompact
        role="link"
        variant="secondary"
        icon="chatbubble-ellipses"
        label="Contact us"
        onPress={() => openWebPage('/contact')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  button: { marginTop: 12 },
});
