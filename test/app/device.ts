/** A phone for tests: real SQLite, with a keychain and files in memory, that outlive the app. */
import type { Draft } from '@stemlark/domain/changes';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { prepareDatabase, type Sql } from '../../src/db/database';
import { startRuntime } from '../../src/services/runtime';
import type { Services, Tokens } from '../../src/services/services';
import { httpOver, type Transport } from './transport';

export function createDevice(transport: Transport, overrides: Partial<Services> = {}) {
  const sqlite = new Sqlite(':memory:');
  const files = new Map<string, Uint8Array>();
  let tokens: Tokens | null = null;
  let launches = 0;

  const device = {
    files,
    online: true,
    freeBytes: 1e9,
    diskFull: false,
    keychainBroken: false,
    /** The app is killed when it reaches this many more steps: statements, requests and files. */
    stepsToLive: Infinity,
    now: () => Date.now(),

    /** Ends the running app where it stands, and returns the services of its next launch. */
    services(): Services {
      const launch = ++launches;
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      device.stepsToLive = Infinity;

      async function step<T>(work: () => T): Promise<Awaited<T>> {
        if (launch !== launches || --device.stepsToLive < 0) throw new Error('The app was killed.');
        return await work();
      }
      const writing = <T>(work: () => T) =>
        step(() => (device.diskFull ? Promise.reject(new Error('The disk is full.')) : work()));
      const inKeychain = async <T>(work: () => T) =>
        device.keychainBroken ? Promise.reject(new Error('The keychain failed.')) : work();

      const sql: Sql = {
        execAsync: (source) => step(() => void sqlite.exec(source)),
        runAsync: (source, params) => writing(() => sqlite.prepare(source).run(params)),
        getAllAsync: (source, params) => step(() => sqlite.prepare(source).all(params) as never[]),
      };
      return {
        surface: 'mobile',
        http: httpOver((request) =>
          step(() => (device.online ? transport(request) : Promise.reject(new Error('Offline.')))),
        ),
        openDatabase: () => prepareDatabase(sql),
        tokens: {
          delivery: 'body',
          load: () => inKeychain(() => tokens),
          save: (value) => step(() => inKeychain(() => void (tokens = value))),
        },
        files: {
          list: async () => new Map([...files].map(([name, bytes]) => [name, bytes.length])),
          write: (name, bytes) => writing(() => void files.set(name, bytes)),
          remove: (name) => step(() => void files.delete(name)),
          uri: async (name) => `file:///launch-${launch}/${name}`,
          freeBytes: async () => device.freeBytes,
        },
        passkeys: null,
        createBilling: null,
        newId: randomUUID,
        now: () => device.now(),
        ...overrides,
      };
    },

    async launch() {
      const { session, account } = (await startRuntime(device.services()))!;
      const study = () => session.getState().study!;
      return { session, account, study, state: () => study().store.getState() };
    },

    dispose: () => void sqlite.close(),
  };
  return device;
}

export type Device = ReturnType<typeof createDevice>;
export type RunningApp = Awaited<ReturnType<Device['launch']>>;

type Creation = Extract<Draft, { entity: 'create' }>;

export function creation(
  setId: string,
  questionIds: string[],
  fields: Partial<Creation> = {},
): Draft {
  return {
    entity: 'create',
    setId,
    name: 'Enzymes',
    questionIds,
    mode: 'exam',
    timing: 'unlimited',
    timeLimitSec: null,
    createdOn: 'mobile',
    ...fields,
  };
}

export function answer(
  setId: string,
  questionId: string,
  chosenIndex: number | null,
  isCorrect = false,
): Draft {
  return { entity: 'answer', setId, questionId, chosenIndex, isCorrect, questionVersion: 1 };
}
