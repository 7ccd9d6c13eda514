import {encodeContent} from './textCodec';

export const SENSOR_INTERVAL_MS = 50;

/**
 * Creates the actions that a test or the simulator panel performs on the device. Each one can call
 * the app's listeners.
 */
export function createDeviceControls({emit, getState, setState, sensorClock, externalFiles}) {
  function emitPosition() {
    const {position} = getState();
    if (position) {
      emit('fix', {...position, timestampMs: Date.now()});
    }
  }

  function emitPose(timestampMs) {
    emit('accelerometer', timestampMs);
    emit('orientation', timestampMs);
  }

  function setPosition(position) {
    setState({position});
    emitPosition();
  }

  function emitFixes(fixes) {
    fixes.forEach(fix => emit('fix', fix));
    setState({position: fixes.at(-1)});
  }

  function setPose(pose) {
    setState({pose});
    emitPose(sensorClock.getTimeMs());
  }

  function holdPose(pose, durationMs = 2000) {
    setState({pose});
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SENSOR_INTERVAL_MS) {
      const timestampMs = sensorClock.advanceTime(SENSOR_INTERVAL_MS);
      emitPose(timestampMs);
      if (elapsedMs % 1000 === 0) {
        emit('pressure', timestampMs);
      }
    }
  }

  /** Makes a file readable at a `content:` URL and returns that URL. */
  function provideFile({content, ...metadata}) {
    const url = `content://simulator/${externalFiles.size + 1}`;
    externalFiles.set(url, {name: null, ...metadata, bytes: encodeContent(content)});
    return url;
  }

  return {
    setState,
    setConnected: isConnected => setState({isConnected}),
    setForeground: isForeground => setState({isForeground}),
    setPermission: (name, status) => setState({permissions: {[name]: status}}),
    setPromptAnswer: (name, status) => setState({promptAnswers: {[name]: status}}),
    setPosition,
    emitPosition,
    emitFixes,
    setPose,
    holdPose,
    emitPose: () => emitPose(sensorClock.getTimeMs()),
    emitPressure: () => emit('pressure', sensorClock.getTimeMs()),
    provideFile,
    openLink: url => emit('link', url),
    openFileFromOtherApp: file => emit('link', provideFile(file)),
  };
}
