import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { loadSampleNotes } from '../../sampleData/loadSampleNotes';

const SHORTCUT_URLS = {
  'New voice note': 'saykeep://record',
  'Type a note': 'saykeep://type',
  'Driving mode': 'saykeep://driving',
};

/** @returns {import('../renderPanel').Control[]} */
export function createDeviceControls(services) {
  const { clock, appState, connectivity, linking, screenReader, writeFaults } =
    services;

  function advanceClock(durationMs) {
    clock.advanceTime(durationMs);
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
    { label: 'Load sample notes', apply: () => loadSampleNotes(services) },
    { label: '+1 hour', apply: () => advanceClock(millisecondsInHour) },
    { label: '+1 day', apply: () => advanceClock(millisecondsInDay) },
    ...Object.entries(SHORTCUT_URLS).map(([name, url]) => ({
      label: `Shortcut: ${name}`,
      apply: () => linking.receiveUrl(url),
    })),
  ];
}
