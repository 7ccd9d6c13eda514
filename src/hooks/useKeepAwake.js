import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../services/ServicesContext';

// The service has no reference count, and several components can need the display at once.
let holderCount = 0;

/** Keeps the display on while `isNeeded` is true. */
export function useKeepAwakeWhile(isNeeded) {
  const {keepAwake} = useServices();

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    holderCount += 1;
    keepAwake.activate();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        keepAwake.deactivate();
      }
    };
  }, [isNeeded, keepAwake]);
}

/** Keeps the display on while the screen has focus. */
export function useKeepAwake() {
  useKeepAwakeWhile(useIsFocused());
}
