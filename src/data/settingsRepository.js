const STORAGE_KEY = 'settings';

/** Returns the stored settings, which lack every key that was never written. */
export async function readSettings(settingsStorage) {
  return JSON.parse(await settingsStorage.getItem(STORAGE_KEY)) ?? {};
}

export function writeSettings(settingsStorage, settings) {
  return settingsStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
