import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { SEARCH_BAR_HEIGHT } from '../../hooks/map/useMapLayout';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import { getRaisedStyle } from '../ui/raisedStyle';
import Touchable from '../ui/Touchable';

export default function MapSearchBar({ cityId, timezone, activeFilterCount }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, getRaisedStyle(colors)]}>
      <Touchable aria-label="Search" onPress={() => navigation.navigate('Search', { cityId })} style={styles.field}>
        <Icon name="search" color="textMuted" />
        <AppText
          variant="paragraph"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.placeholder}
        >
          Crawfish, trivia, jazz…
        </AppText>
      </Touchable>
      <IconButton
        icon="options-outline"
        color="link"
        label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} on` : 'Filters'}
        onPress={() => navigation.navigate('MapFilters', { timezone })}
      />
      {activeFilterCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Badge label={activeFilterCount} color="onBrand" backgroundColor="brand" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SEARCH_BAR_HEIGHT,
    paddingRight: 4,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  field: { flex: 1, alignSelf: 'stretch', paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 10 },
  placeholder: { flex: 1 },
  count: { position: 'absolute', top: -3, right: 0, pointerEvents: 'none' },
});
