export function createRecorder() {
  return {};
}
