// TODO
export default function GoLiveCard() {
  return null;
}
