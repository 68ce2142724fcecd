import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 120;

/** Lays `children` out in equal columns, and stacks them when the font scale leaves too little width. */
export default function ColumnRow({ style, children }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexShrink: 1 },
});
