import type { Logger } from 'pino';
import type { Database } from './db/connection';
import type { Settings } from './settings';
import { createTutorModel, type TutorModel } from './tutor/model';

/** What an entry point builds and hands to the server. */
export interface Services {
  settings: Settings;
  database: Database;
  logger: Logger;
  tutorModel: TutorModel | null;
}

export function configuredTutor(settings: Settings): TutorModel | null {
  const { TUTOR_BASE_URL: baseUrl, TUTOR_MODEL: model, TUTOR_API_KEY: apiKey } = settings;
  return baseUrl && model ? createTutorModel({ baseUrl, model, apiKey }) : null;
}
