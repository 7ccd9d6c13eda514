import {useState} from 'react';
import {DEFAULT_POSITION} from '../../../device/deviceState';
import {NumberField, Section, Slider, Switch} from '../controls';

const NUMBER_FIELDS = {
  lat: {label: 'Latitude', fractionDigits: 5, min: -90, max: 90},
  lon: {label: 'Longitude', fractionDigits: 5, min: -180, max: 180},
  altM: {label: 'Altitude, m', min: -500, max: 9000},
};

export function LocationSection({device}) {
  const {position, isLocationAvailable} = device.getState();
  const [lastPosition, setLastPosition] = useState(DEFAULT_POSITION);
  const shownPosition = position ?? lastPosition;
  const changePosition = changes => device.setPosition({...shownPosition, ...changes});

  function toggleSignal(hasSignal) {
    setLastPosition(shownPosition);
    device.setPosition(hasSignal ? shownPosition : null);
  }

  return (
    <Section title="Location">
      {Object.entries(NUMBER_FIELDS).map(([key, field]) => (
        <NumberField
          key={key}
          {...field}
          value={shownPosition[key]}
          onChange={value => changePosition({[key]: value})}
        />
      ))}
      <Slider
        label="Accuracy"
        unit=" m"
        min={3}
        max={99}
        value={shownPosition.accuracyM}
        onChange={accuracyM => changePosition({accuracyM})}
      />
      <Switch label="GPS signal" isOn={position !== null} onChange={toggleSignal} />
      <Switch
        label="Location services"
        isOn={isLocationAvailable}
        onChange={isOn => device.setState({isLocationAvailable: isOn})}
      />
    </Section>
  );
}
