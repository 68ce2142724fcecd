// TODO
export default function MyBusinessesSection() {
  return null;
}
