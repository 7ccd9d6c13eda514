import {useSelector} from 'react-redux';
import {useKeepAwake} from '../hooks/useKeepAwake';
import {selectRecording} from '../store/recordingSlice';

/** Keeps the display on while a recording would end with it, for lack of background location. */
export function ForegroundKeepAwake() {
  const isForegroundOnly = useSelector(state => selectRecording(state).mode === 'foreground');
  return isForegroundOnly ? <KeepAwake /> : null;
}

function KeepAwake() {
  useKeepAwake();
  return null;
}
