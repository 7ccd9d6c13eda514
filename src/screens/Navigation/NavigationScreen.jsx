export function NavigationScreen() {
  return null;
}
