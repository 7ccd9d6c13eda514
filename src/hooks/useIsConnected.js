import {useEffect, useState} from 'react';
import {useServices} from '../services/ServicesContext';

/** Returns whether the device has a network connection. It is true until known otherwise. */
export function useIsConnected() {
  const {network} = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    network.checkIsConnected().then(setIsConnected);
    return network.subscribe(setIsConnected);
  }, [network]);

  return isConnected;
}
