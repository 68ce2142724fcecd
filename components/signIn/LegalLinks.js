import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import useOpenWebPage from '../../hooks/useOpenWebPage';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const LINKS = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
  { label: 'Contact', path: '/contact' },
];

export default function LegalLinks({ style }) {
  const openWebPage = useOpenWebPage();
  return (
    <View style={[styles.links, style]}>
      {LINKS.map(({ label, path }) => (
        <Touchable key={path} role="link" onPress={() => openWebPage(path)} style={styles.link}>
          <AppText variant="status" color="link">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, justifyContent: 'center' },
});
