import {useSelector} from 'react-redux';
import {useKeepAwakeWhile} from '../hooks/useKeepAwake';
import {selectRecording} from '../store/recordingSlice';

/** Keeps the display on while a recording would end with it, for lack of background location. */
export function ForegroundKeepAwake() {
  const isForegroundOnly = useSelector(state => selectRecording(state).mode === 'foreground');
  useKeepAwakeWhile(isForegroundOnly);
  return null;
}
