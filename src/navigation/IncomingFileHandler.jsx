export function IncomingFileHandler() {
  return null;
}
