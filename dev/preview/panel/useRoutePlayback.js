import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {computeBearingDeg} from '../../../src/domain/geo/angles';

const TICK_INTERVAL_MS = 200;

/**
 * Moves the device along 1 Hz fixes, `timeFactor` of them each second. The device's clock keeps
 * pace, and the phone points in the direction of travel.
 */
export function useRoutePlayback(device, timeFactor) {
  const [route, setRoute] = useState(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [index, setIndex] = useState(0);
  const progressRef = useRef({elapsedS: 0, lastTimestampMs: 0});

  function holdPosition(fix) {
    setIsPlaying(false);
    device.setPosition({...fix, speedMps: 0});
  }

  const advancePosition = useEffectEvent(() => {
    const progress = progressRef.current;
    const previousIndex = Math.floor(progress.elapsedS);
    progress.elapsedS += (timeFactor * TICK_INTERVAL_MS) / 1000;
    const fixes = route.slice(previousIndex + 1, Math.floor(progress.elapsedS) + 1).map(fix => {
      progress.lastTimestampMs = Math.max(progress.lastTimestampMs + 1000, device.getTimeMs());
      return {...fix, timestampMs: progress.lastTimestampMs};
    });
    if (fixes.length === 0) {
      return;
    }
    device.setPose({headingDeg: computeBearingDeg(route[previousIndex], fixes.at(-1))});
    device.emitFixes(fixes);
    setIndex(previousIndex + fixes.length);
    if (previousIndex + fixes.length === route.length - 1) {
      holdPosition(route.at(-1));
    }
  });

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setInterval(() => advancePosition(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  function resume() {
    progressRef.current.lastTimestampMs = device.getTimeMs();
    setIsPlaying(true);
  }

  function start(fixes) {
    progressRef.current.elapsedS = 0;
    holdPosition(fixes[0]);
    setRoute(fixes);
    setIndex(0);
    resume();
  }

  const fraction = route ? index / (route.length - 1) : 0;
  return {
    fraction,
    isPlaying,
    isUnderway: route !== null && fraction < 1,
    start,
    resume,
    pause: () => holdPosition(route[index]),
  };
}
