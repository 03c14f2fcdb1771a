import { createContext, useContext } from 'react';

/** Holds what shell/createServices.js builds. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
