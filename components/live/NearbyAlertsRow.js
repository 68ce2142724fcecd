// TODO
export default function NearbyAlertsRow() {
  return null;
}
