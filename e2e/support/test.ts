import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Section } from '@stemlark/domain/blueprint';
import type { NewSet } from '@stemlark/domain/changes';
import type { Question } from '@stemlark/domain/content';
import type { Surface } from '@stemlark/domain/sets';
import { timeLimitSec } from '@stemlark/domain/timing';
import { standInTutor } from '../../dev/server/standInTutor';
import { loadCatalog, loadQuestions } from '../../server/bank/queries';
import { clientRoutes } from '../../server/http/clientRoutes';
import type { Student } from '../../test/server/students';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../test/server/testServer';
import { postSet } from '../../test/server/work';
import { APP_FOLDER, profileFor, signIn } from './devices';

type SetWish = Partial<NewSet> & { section?: Section; count?: number };

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server, on this test's own copy of the fixed bank. */
  server: TestServer;
  /** A new student with an active plan. */
  student: Student;
  /** Opens the app, signed out, in a new browser profile. */
  openDevice: (surface: Surface, options?: BrowserContextOptions) => Promise<Page>;
  /** Signed in as `student`, on Home. */
  phone: Page;
  desktop: Page;
  /** Makes a set for `student` through the API: by default, the first five Bio/Biochem questions. */
  createSet: (wish?: SetWish) => Promise<NewSet & { questions: Question[] }>;
}

/** Chromium logs every refused or offline request itself. Only a 500 is never meant. */
const EXPECTED_NOISE = /^Failed to load resource(?!.*status of 500)/;

async function signedIn(page: Page, server: TestServer, student: Student): Promise<Page> {
  await signIn(page, server, student.user.email);
  await expect(page).toHaveURL(/\/app\/home/);
  return page;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({
      template: process.env.E2E_TEMPLATE,
      tutorModel: standInTutor,
      siteRoutes: [clientRoutes(APP_FOLDER)],
      env: { LOG_LEVEL: 'error' },
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },

  student: async ({ server }, provide) => provide(await server.student()),

  openDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (surface, options) => {
      const context = await browser.newContext({ ...profileFor(surface, server.url), ...options });
      contexts.push(context);
      context.on('weberror', (thrown) =>
        errors.push(thrown.error().stack ?? thrown.error().message),
      );
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
          errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  phone: async ({ openDevice, server, student }, provide) =>
    provide(await signedIn(await openDevice('mobile'), server, student)),

  desktop: async ({ openDevice, server, student }, provide) =>
    provide(await signedIn(await openDevice('desktop'), server, student)),

  createSet: ({ server, student }, provide) =>
    provide(async ({ section = 'BioBiochem', count = 5, ...fields } = {}) => {
      const { entries } = await loadCatalog(server.db);
      const inSection = entries.filter((entry) => entry.section === section);
      const questionIds = fields.questionIds ?? inSection.slice(0, count).map(({ id }) => id);
      const questions = await loadQuestions(server.db, questionIds);
      questions.sort((a, b) => questionIds.indexOf(a.id) - questionIds.indexOf(b.id));
      const limit = timeLimitSec(questions, fields.timing ?? 'unlimited');
      return {
        ...(await postSet(student, questionIds, { timeLimitSec: limit, ...fields })),
        questions,
      };
    }),
});

export { expect };
