import {format} from 'date-fns/format';
import {Field, Section, Switch} from '../controls';

function listResourcesInUse({activeWatches, isKeptAwake, backgroundNotification}) {
  const labels = [
    activeWatches.location && 'GPS',
    activeWatches.orientation && 'Compass',
    activeWatches.accelerometer && 'Accelerometer',
    activeWatches.pressure && 'Barometer',
    activeWatches.camera && 'Camera',
    isKeptAwake && 'Screen awake',
    backgroundNotification && 'Background task',
  ];
  return labels.filter(Boolean);
}

export function AppSection({device, onKill, onRelaunch, onReinstall}) {
  const {isForeground, isStorageFull} = device.getState();
  const resourceLabels = listResourcesInUse(device.getEffects());

  return (
    <Section title="App">
      <div className="actions">
        <button onClick={onKill}>Kill</button>
        <button onClick={onRelaunch}>Relaunch</button>
        <button onClick={onReinstall}>Erase all data</button>
      </div>
      <Switch label="In the foreground" isOn={isForeground} onChange={device.setForeground} />
      <Switch
        label="Storage full"
        isOn={isStorageFull}
        onChange={isOn => device.setState({isStorageFull: isOn})}
      />
      <Field label="Clock">
        <input
          type="datetime-local"
          value={format(device.getTimeMs(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({target}) => device.setTimeMs(target.value ? Date.parse(target.value) : null)}
        />
      </Field>
      <div className="actions">
        {resourceLabels.map(label => (
          <span key={label} className="chip">
            {label}
          </span>
        ))}
        {resourceLabels.length === 0 ? <p className="hint">No sensor is in use.</p> : null}
      </div>
    </Section>
  );
}
