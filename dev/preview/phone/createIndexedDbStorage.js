import {clear, createStore, del, entries, set} from 'idb-keyval';
import {createMemoryStorage} from '../../device/createMemoryStorage';

const SAVE_DELAY_MS = 100;

/** Creates the device's storage in memory, loaded from IndexedDB and written back to it. */
export async function createIndexedDbStorage() {
  const store = createStore('kufe-simulator', 'storage');
  const pendingChanges = new Map();
  let isErased = false;
  let lastSave = Promise.resolve();

  function saveChange({address, getValue}) {
    const value = getValue();
    return value === undefined ? del(address, store) : set(address, value, store);
  }

  function flush() {
    const saves = [...pendingChanges.values()].map(saveChange);
    pendingChanges.clear();
    lastSave = Promise.all([lastSave, ...saves]).then(() => {});
    return lastSave;
  }

  /** Saves a value at the next flush. `getValue` runs once, however often the value changed. */
  function scheduleSave(address, getValue) {
    if (isErased) {
      return;
    }
    if (pendingChanges.size === 0) {
      setTimeout(flush, SAVE_DELAY_MS);
    }
    pendingChanges.set(address.join('/'), {address, getValue});
  }

  /** Deletes everything and saves nothing more, so that the next page load starts afresh. */
  function erase() {
    isErased = true;
    pendingChanges.clear();
    return clear(store);
  }

  const storage = createMemoryStorage({
    entries: await entries(store),
    onChange: (address, value) => scheduleSave(address, () => value),
  });
  return {...storage, flush, scheduleSave, erase};
}
