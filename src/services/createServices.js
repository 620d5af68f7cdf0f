import { createDatabase } from '../database/createDatabase';
import { createOnDeviceOrganizer } from '../organizer/createOnDeviceOrganizer';
import { createActionsService } from './actions/createActionsService';
import { createBackupService } from './backup/createBackupService';
import { createCaptureService } from './capture/createCaptureService';
import { createChecklistsService } from './checklists/createChecklistsService';
import { createErrorReporter } from './createErrorReporter';
import { createLifecycle } from './createLifecycle';
import { createDrivingService } from './driving/createDrivingService';
import { createMoneyService } from './money/createMoneyService';
import { createNotebooksService } from './notebooks/createNotebooksService';
import { createNotesService } from './notes/createNotesService';
import { createOrganizingService } from './organizing/createOrganizingService';
import { createPhotosService } from './photos/createPhotosService';
import { createRegionService } from './region/createRegionService';
import { createRemindersService } from './reminders/createRemindersService';
import { createReviewService } from './review/createReviewService';
import { createSearchService } from './search/createSearchService';
import { createServerService } from './server/createServerService';
import { createSettingsService } from './settings/createSettingsService';
import { createSpeechService } from './speech/createSpeechService';
import { createVoiceModelService } from './voiceModel/createVoiceModelService';

/**
 * Wires the use cases to the adapters. The result holds the adapters, `config`
 * and every service. Each factory takes what it needs from those created before it.
 */
export function createServices({ adapters, config }) {
  const services = { ...adapters, config };

  services.errors = createErrorReporter(adapters.logger);
  services.database = createDatabase(adapters.sqlite);
  services.settings = createSettingsService(services);
  services.region = createRegionService(services);

  services.server = createServerService(services);
  services.organizers = {
    device: createOnDeviceOrganizer(),
    server: services.server.organizer,
  };
  services.organizing = createOrganizingService(services);
  services.capture = createCaptureService(services);

  services.photos = createPhotosService(services);
  services.notes = createNotesService(services);
  services.notebooks = createNotebooksService(services);
  services.checklists = createChecklistsService(services);
  services.money = createMoneyService(services);
  services.actions = createActionsService(services);
  services.reminders = createRemindersService(services);
  services.search = createSearchService(services);
  services.review = createReviewService(services);

  services.voiceModel = createVoiceModelService(services);
  services.speech = createSpeechService(services);
  services.driving = createDrivingService(services);

  services.backup = createBackupService(services);
  services.lifecycle = createLifecycle(services);
  return services;
}
