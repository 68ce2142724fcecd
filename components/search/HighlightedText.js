import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { splitHighlights } from '../../utils/highlights';

/** The content of an AppText, with the parts that match `query` emphasized. */
export default function HighlightedText({ text, query, terms }) {
  const { colors } = useTheme();
  return splitHighlights(text, query, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={[styles.match, { color: colors.link }]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
