import {computeDistanceM} from '../domain/geo/distance';
import {computeGeomagneticModel} from '../domain/instruments/geomagneticModel';
import {computeOrientation, smoothOrientationSample} from '../domain/instruments/orientation';
import {appendPoint} from '../domain/instruments/timeSeries';

// In the Alps the declination changes by less than 0.05° over this distance.
const MODEL_REFRESH_DISTANCE_M = 10_000;

// The worst accuracy of this window is reported, so that noise does not toggle the calibration hint.
const ACCURACY_WINDOW_MS = 1000;

/**
 * Shares one orientation sensor subscription between all consumers, and stops it with the last one.
 * Headings refer to true north once `locationWatch` has had a fix.
 */
export function createOrientationWatch(sensors, locationWatch) {
  const subscribers = new Set();
  let stopSensor = null;
  let isUnavailable = false;
  let smoothedSample = null;
  let accuracySeries = [];
  let lastOrientation = null;
  let model = null;
  let modelPosition = null;

  function refreshModel() {
    const fix = locationWatch.getLastFix();
    if (fix && (!model || computeDistanceM(modelPosition, fix) > MODEL_REFRESH_DISTANCE_M)) {
      model = computeGeomagneticModel(fix, fix.timestampMs);
      modelPosition = fix;
    }
  }

  function handleSample(sample) {
    refreshModel();
    const candidateSample = smoothOrientationSample(smoothedSample, sample);
    const orientation = computeOrientation(candidateSample, model);
    if (orientation === null) {
      return;
    }
    isUnavailable = false;
    smoothedSample = candidateSample;
    const accuracyPoint = {timestampMs: sample.timestampMs, value: orientation.accuracyDeg};
    accuracySeries = appendPoint(accuracySeries, accuracyPoint, ACCURACY_WINDOW_MS);
    const accuracyDeg = Math.max(...accuracySeries.map(point => point.value));
    lastOrientation = {...orientation, accuracyDeg};
    subscribers.forEach(subscriber => subscriber.onOrientation(lastOrientation));
  }

  function handleUnavailable() {
    isUnavailable = true;
    subscribers.forEach(subscriber => subscriber.onUnavailable());
  }

  function subscribe(onOrientation, onUnavailable) {
    const subscriber = {onOrientation, onUnavailable};
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      isUnavailable = false;
      smoothedSample = null;
      accuracySeries = [];
      lastOrientation = null;
      stopSensor = sensors.watchOrientation(handleSample, handleUnavailable);
    } else if (isUnavailable) {
      onUnavailable();
    } else if (lastOrientation !== null) {
      onOrientation(lastOrientation);
    }

    return function unsubscribe() {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        stopSensor();
      }
    };
  }

  return {subscribe};
}
