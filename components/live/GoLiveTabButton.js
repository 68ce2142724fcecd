// TODO
export default function GoLiveTabButton() {
  return null;
}
