import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** The date and amount formatter for the phone's region. */
export function useFormatter() {
  return useStore(useServices().region.store, state => state.formatter);
}
