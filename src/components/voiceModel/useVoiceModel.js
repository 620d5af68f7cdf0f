import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { describeVoiceModel } from './describeVoiceModel';

/** The voice model's state, its description, and `downloadModel`. */
export function useVoiceModel() {
  const { store, downloadModel } = useServices().voiceModel;
  const state = useStore(store);
  return { ...state, ...describeVoiceModel(state), downloadModel };
}
