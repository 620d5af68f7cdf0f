import {
  createFaultSettings,
  ORGANIZER_FAULTS,
} from '../../servers/organizerFaults';

const NO_FAULT = 'none';

/** @returns {import('../renderPanel').Control[]} */
export function createOrganizerControls({ settings, server, config }) {
  // The fault is part of this page's server address, so other pages are not affected.
  const applyFault = fault =>
    fault === NO_FAULT
      ? server.removeServer()
      : settings.update(createFaultSettings(config, fault));

  return [
    {
      label: 'Fault in Server mode',
      options: [NO_FAULT, ...ORGANIZER_FAULTS],
      apply: applyFault,
    },
  ];
}
