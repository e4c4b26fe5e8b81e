import type { Database } from '../db/database';
import type { StudyStore } from '../store/studyStore';
import type { Api } from './api/api';
import type { Services } from './services';

/** What each of a signed-in student's services works with. */
export interface StudyContext {
  services: Services;
  database: Database;
  api: Api;
  userId: string;
  store: StudyStore;
}
