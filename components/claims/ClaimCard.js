// TODO
export default function ClaimCard() {
  return null;
}
