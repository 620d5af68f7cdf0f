import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** The current settings. Change them with `services.settings.update`. */
export function useSettings() {
  return useStore(useServices().settings.store);
}
