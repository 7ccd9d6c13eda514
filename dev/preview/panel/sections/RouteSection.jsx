import {useState} from 'react';
import {createRouteFixes} from '../../../device/createRouteFixes';
import {Section, Segments, Select} from '../controls';
import {useRoutePlayback} from '../useRoutePlayback';

const WALKING_SPEED_MPS = 1.1;
const RIDING_SPEED_MPS = 6;
const TIME_FACTOR_OPTIONS = [1, 5, 20, 60].map(factor => [factor, `${factor}×`]);

export function RouteSection({device, runs}) {
  const [runId, setRunId] = useState(null);
  const [timeFactor, setTimeFactor] = useState(5);
  const playback = useRoutePlayback(device, timeFactor);
  const run = runs.find(({id}) => id === runId) ?? runs[0];

  if (!run) {
    return (
      <Section title="Route">
        <p className="hint">The server sent no runs. Start it, then relaunch the app.</p>
      </Section>
    );
  }

  const runOptions = runs
    .map(({id, name}) => [id, name])
    .sort(([, firstName], [, secondName]) => firstName.localeCompare(secondName));
  const playLine = (line, speedMps) => playback.start(createRouteFixes(line, {speedMps}));

  return (
    <Section title="Route">
      <Select label="Run" value={run.id} options={runOptions} onChange={setRunId} />
      <Segments
        label="Speed"
        value={timeFactor}
        options={TIME_FACTOR_OPTIONS}
        onChange={setTimeFactor}
      />
      <div className="actions">
        <button className="primary" onClick={() => playLine(run.geometry, RIDING_SPEED_MPS)}>
          Ride down
        </button>
        <button onClick={() => playLine([...run.geometry].reverse(), WALKING_SPEED_MPS)}>
          Walk up
        </button>
        <button
          disabled={playback.isPlaying}
          onClick={() => device.setPosition({...run.start, altM: run.minAltM})}
        >
          Trailhead
        </button>
      </div>
      <div className="field">
        <progress aria-label="Route progress" value={playback.fraction} />
        <button
          disabled={!playback.isUnderway}
          onClick={playback.isPlaying ? playback.pause : playback.resume}
        >
          {playback.isUnderway && !playback.isPlaying ? 'Resume' : 'Pause'}
        </button>
      </div>
    </Section>
  );
}
