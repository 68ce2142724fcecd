// TODO
export default function EventPlanningRows() {
  return null;
}
