export function SaveOfflineButton() {
  return null;
}
