import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../services/ServicesContext';

// The service has no reference count, and one screen can gain focus before another loses it.
let holderCount = 0;

/** Keeps the display on while the screen has focus. */
export function useKeepAwake() {
  const {keepAwake} = useServices();

  useFocusEffect(
    useCallback(() => {
      holderCount += 1;
      keepAwake.activate();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) {
          keepAwake.deactivate();
        }
      };
    }, [keepAwake]),
  );
}
