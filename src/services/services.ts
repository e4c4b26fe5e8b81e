/** What an entry point hands the app. */
import type { TokenDelivery } from '@stemlark/domain/auth';
import type { Surface } from '@stemlark/domain/sets';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Database } from '../db/database';
import type { Api } from './api/api';

export interface Tokens {
  sessionToken: string;
  refreshToken: string | null;
}

export interface TokenStore {
  delivery: TokenDelivery;
  load(): Promise<Tokens | null>;
  /** Null clears them. */
  save(tokens: Tokens | null): Promise<void>;
}

/** One flat folder of downloaded figures. */
export interface FileStore {
  /** Each file's size, by name. */
  list(): Promise<Map<string, number>>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  uri(name: string): Promise<string>;
  freeBytes(): Promise<number>;
}

export interface PlanStatus {
  active: boolean;
  expiresAt: string | null;
}

export interface Billing {
  getStatus(): Promise<PlanStatus>;
  purchase(): Promise<PlanStatus>;
  restore(): Promise<PlanStatus>;
}

export type Passkeys = Pick<typeof import('react-native-passkeys'), 'create' | 'get'>;

export interface SignInAsideProps {
  /** Where and when the last code went; null until one is asked for. */
  sent: { to: string; at: number } | null;
  onEmail(email: string): void;
  onCode(code: string): void;
}

export interface Services {
  surface: Surface;
  http: AxiosInstance;
  /** Null while another browser tab holds the database. */
  openDatabase(): Promise<Database | null>;
  tokens: TokenStore;
  /** Null where there are no downloads. */
  files: FileStore | null;
  passkeys: Passkeys | null;
  createBilling: ((api: Api) => Billing) | null;
  newId(): string;
  now(): number;
  /** Shown under the sign-in form. */
  SignInAside?: ComponentType<SignInAsideProps>;
}
