import {DEFAULT_DEVICE_STATE} from '../../../device/deviceState';
import {Section, Segments, Slider, Switch} from '../controls';

const POSE_SLIDERS = {
  headingDeg: {label: 'Heading', min: 0, max: 359},
  pitchDeg: {label: 'Tilt', min: -45, max: 135},
  rollDeg: {label: 'Roll', min: -90, max: 90},
};
const POSTURE_OPTIONS = [
  [0, 'Flat'],
  [90, 'Upright'],
];
const SENSOR_LABELS = {
  accelerometer: 'Has an accelerometer',
  orientation: 'Has a compass',
  pressure: 'Has a barometer',
  camera: 'Has a camera',
};
const UNCALIBRATED_COMPASS = {calibrationLevel: 'unreliable', headingAccuracyDeg: 45};

export function SensorsSection({device}) {
  const {pose, compass, missingSensors} = device.getState();

  function toggleSensor(name, isPresent) {
    const otherNames = missingSensors.filter(missingName => missingName !== name);
    device.setState({missingSensors: isPresent ? otherNames : [...otherNames, name]});
  }

  return (
    <Section title="Sensors">
      {Object.entries(POSE_SLIDERS).map(([key, slider]) => (
        <Slider
          key={key}
          {...slider}
          unit="°"
          value={pose[key]}
          onChange={value => device.setPose({[key]: value})}
        />
      ))}
      <Segments
        label="Posture"
        value={pose.pitchDeg}
        options={POSTURE_OPTIONS}
        onChange={pitchDeg => device.setPose({pitchDeg, rollDeg: 0})}
      />
      <Switch
        label="Compass calibrated"
        isOn={compass.calibrationLevel === 'high'}
        onChange={isOn =>
          device.setState({compass: isOn ? DEFAULT_DEVICE_STATE.compass : UNCALIBRATED_COMPASS})
        }
      />
      {Object.entries(SENSOR_LABELS).map(([name, label]) => (
        <Switch
          key={name}
          label={label}
          isOn={!missingSensors.includes(name)}
          onChange={isOn => toggleSensor(name, isOn)}
        />
      ))}
    </Section>
  );
}
