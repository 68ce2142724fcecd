import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row for `<Card isList>`. With `onPress` and no `accessory`, it shows a chevron. */
export default function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  accessory,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory ?? (touchableProps.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
