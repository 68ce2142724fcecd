import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import EmptyState from './ui/EmptyState';

export default function CrashScreen({ onRestart }) {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="flame"
        hasMarkers={false}
        title="Our torch went out"
        message="Something broke on our side, and we’ve been told. Your saved places and events are safe."
        action={{ label: 'Reload Flambeau', icon: 'refresh', onPress: onRestart }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 48 },
});
