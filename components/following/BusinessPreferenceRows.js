// TODO
export default function BusinessPreferenceRows() {
  return null;
}
