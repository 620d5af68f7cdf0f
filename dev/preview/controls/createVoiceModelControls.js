import { createModelStorage } from '../../../src/services/voiceModel/createModelStorage';

const SERVER_FAULTS = {
  Works: null,
  'Is slow': 'slow',
  'Drops at 40%': 'drop',
  'Stalls at 40%': 'stall',
  'Corrupts the file': 'corrupt',
  'Ignores Range': 'ignoreRange',
};

/** @returns {import('../renderPanel').Control[]} */
export function createVoiceModelControls(services) {
  const { downloader, fileSystem, voiceModel } = services;
  return [
    {
      label: 'Model host',
      options: Object.keys(SERVER_FAULTS),
      apply: option => downloader.setServerFault(SERVER_FAULTS[option]),
    },
    {
      label: 'Delete the model',
      async apply() {
        await fileSystem.deletePath(createModelStorage(services).directory);
        await voiceModel.refreshModel();
      },
    },
  ];
}
