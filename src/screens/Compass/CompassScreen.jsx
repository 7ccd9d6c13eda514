export function CompassScreen() {
  return null;
}
