import {setImmediate} from 'node:timers/promises';
import {migrateDatabase} from '../../src/data/database/migrations';
import {listFinishedTracks} from '../../src/data/database/trackRepository';
import {createRecorder} from '../../src/recording/createRecorder';
import {createLocationWatch} from '../../src/services/createLocationWatch';
import {createTestServices} from './createTestServices';
import {OUTING_START_MS} from './simulateOuting';

export const RECORDING_PERMISSIONS = {location: 'granted', backgroundLocation: 'granted'};

/** Resolves once the stand-ins, which use no timer, have finished every pending operation. */
export function waitForPendingWork() {
  return setImmediate();
}

async function launchRecorder(deviceServices, clock) {
  const locationWatch = createLocationWatch(deviceServices);
  const services = {...deviceServices, locationWatch, translate: key => key};
  await migrateDatabase(services.database);
  const recorder = createRecorder(services, clock);
  await recorder.recover();
  return {recorder, services};
}

/**
 * Runs the app's recorder on a simulated device, with no screen. The device's clocks follow the
 * timestamps of the fixes.
 *
 * @param {object} [options] The device's initial state, and `startMs`, the time on its clock.
 */
export async function createTestRecorder({startMs = OUTING_START_MS, ...deviceState} = {}) {
  const {services, device} = createTestServices({
    position: null,
    permissions: RECORDING_PERMISSIONS,
    ...deviceState,
  });
  let timeMs = startMs;
  let clockOffsetMs = 0;
  const clock = {getTimeMs: () => timeMs, getMonotonicTimeMs: () => timeMs - clockOffsetMs};

  /** Delivers each fix and lets its write finish. */
  async function feedFixes(fixes) {
    for (const fix of fixes) {
      timeMs = Math.max(timeMs, fix.timestampMs);
      device.emitFixes([fix]);
      // A new location watch would otherwise repeat the position, stamped with the host's time.
      device.setState({position: null});
      await waitForPendingWork();
    }
  }

  function changeClock(changeMs) {
    timeMs += changeMs;
    clockOffsetMs += changeMs;
  }

  function relaunch() {
    device.kill();
    return launchRecorder(device.launch(), clock);
  }

  return {...(await launchRecorder(services, clock)), device, feedFixes, changeClock, relaunch};
}

/** Records `fixes` from Start, at the first one's time, to Stop. Resolves with the stored track. */
export async function recordFixes(fixes, name = 'Replay') {
  const {recorder, services, feedFixes} = await createTestRecorder({
    startMs: fixes[0]?.timestampMs,
  });
  await recorder.start({name});
  await feedFixes(fixes);
  await recorder.finish({name});
  const [track] = await listFinishedTracks(services.database);
  return track;
}
