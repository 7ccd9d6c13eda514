import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that `createRuntime` assembled. */
export function useServices() {
  return useContext(ServicesContext);
}
