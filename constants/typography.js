export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  sheetTitle: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  paragraph: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18 },
  status: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontSize: 11, lineHeight: 14, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase' },
};
