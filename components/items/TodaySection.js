// TODO
export default function TodaySection() {
  return null;
}
