import type {SmsPolicy} from '../sms/policy';

export interface Settings {
  databaseUrl: string;
  /** Where phones and browsers reach this server: an origin, with no trailing slash. */
  publicUrl: string;
  /** 32 bytes that wrap each company's key. */
  masterKey: Buffer;
  /** Addresses or subnets of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** The folder of the built dashboard. */
  dashboardDir: string;
  appLinks: AppLinks;
  /** Private addresses or subnets that document sources may be on. */
  privateSourceAddresses: string[];
  smsPolicy: SmsPolicy;
  rates: Rates;
}

/** Where an invited employee gets the phone app that was built for this server. */
export interface AppLinks {
  ios?: string;
  android?: string;
}

export interface Rates {
  /** HTTP requests of one employee. */
  requestsPerMinute: number;
  /** Messages of one employee. */
  messagesPerMinute: number;
  /** Events and audio frames on one socket, with room for the burst that follows a stall. */
  framesPerTenSeconds: number;
  /** Sockets of one session on one node. A phone needs one, and leaves dead ones as its signal drops. */
  socketsPerSession: number;
}

export const DEFAULT_RATES: Rates = {
  requestsPerMinute: 1200,
  messagesPerMinute: 600,
  framesPerTenSeconds: 3000,
  socketsPerSession: 4,
};
