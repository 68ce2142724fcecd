/** The surface of a control or card that floats over other content. */
export function getRaisedStyle(colors) {
  return {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.surfaceRaisedBorder,
    borderWidth: 1,
    boxShadow: colors.raisedShadow,
  };
}
