import { useMutation } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IntroIllustration from '../../components/map/IntroIllustration';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FocusedStatusBar from '../../components/ui/FocusedStatusBar';
import Gradient from '../../components/ui/Gradient';
import ListRow from '../../components/ui/ListRow';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useLocationPermission } from '../../hooks/useLocation';

// The illustration takes what the text and the buttons leave, within these limits.
const TEXT_HEIGHT = 420;
const MIN_ILLUSTRATION_SIZE = 148;
const MAX_ILLUSTRATION_SIZE = 300;

export default function LocationIntroScreen({ navigation }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const illustrationSize = Math.min(Math.max(height - TEXT_HEIGHT, MIN_ILLUSTRATION_SIZE), MAX_ILLUSTRATION_SIZE);
  const { requestPermission } = useLocationPermission();
  const request = useMutation({ mutationFn: requestPermission, onSettled: () => navigation.goBack() });

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <FocusedStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Gradient colors={colors.brandGradient} style={[styles.hero, { paddingTop: insets.top + 8 }]}>
          <IntroIllustration size={illustrationSize} />
        </Gradient>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            What’s on near you
          </AppText>
          <AppText variant="paragraph" color="textMuted">
            With your location, the closest deals, trucks and shows come first.
          </AppText>
          <View>
            <ListRow icon="walk" title="Know how far it is" subtitle="Each place shows its distance" />
            <ListRow
              icon="lock-closed"
              iconColor="success"
              title="Only while the app is open"
              subtitle="Places never see where you are"
            />
          </View>
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: insets.bottom + 8 }]}>
        <Button label="Continue" isLoading={request.isPending} onPress={() => request.mutate()} />
        <Button variant="text" label="Not now" onPress={navigation.goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingBottom: 16,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  text: { paddingHorizontal: 20, paddingTop: 24, paddingBottom: 8, gap: 8 },
  actions: { paddingHorizontal: 20, paddingTop: 8, gap: 4 },
});
