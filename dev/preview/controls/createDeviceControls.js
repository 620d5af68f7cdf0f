import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** @returns {import('../renderPanel').Control[]} */
export function createDeviceControls({
  appState,
  clock,
  connectivity,
  deviceLog,
  screenReader,
  writeFaults,
}) {
  function advanceClock(durationMs) {
    clock.advanceTime(durationMs);
    deviceLog.record('clock', new Date(clock.now()).toLocaleString());
    appState.setState('active');
  }

  return [
    { label: 'Online', value: true, apply: connectivity.setOnline },
    { label: 'Screen reader', value: false, apply: screenReader.setEnabled },
    {
      label: 'Storage full',
      value: false,
      apply: isFull => (isFull ? writeFaults.fillDisk() : writeFaults.clear()),
    },
    { label: '+1 hour', apply: () => advanceClock(millisecondsInHour) },
    { label: '+1 day', apply: () => advanceClock(millisecondsInDay) },
  ];
}
