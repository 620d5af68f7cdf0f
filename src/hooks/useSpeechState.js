import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** A part of the speech session's state. It changes 15 times a second, so select as little as possible. */
export function useSpeechState(selector) {
  return useStore(useServices().speech.store, selector);
}

/** @returns {?('microphoneDenied'|'modelNotReady')} */
export function useVoiceUnavailableReason() {
  const { speech } = useServices();
  return useSyncExternalStore(
    speech.onAvailabilityChange,
    speech.getUnavailableReason,
  );
}

/** @returns {'idle'|'held'|'locked'|'finishing'} */
export function useRecordingPhase() {
  return useSpeechState(({ status, isLocked }) => {
    if (status !== 'listening') {
      return status;
    }
    return isLocked ? 'locked' : 'held';
  });
}
