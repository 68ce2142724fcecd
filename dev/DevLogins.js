// TODO
export default function DevLogins() {
  return null;
}
