import {isSupportedCountry} from 'libphonenumber-js/max';
import {z} from 'zod';

import {DEFAULT_SMS_POLICY as SMS} from '../sms/policy';
import {
  addressListField,
  countField,
  databaseUrlField,
  fileField,
  keyField,
  listField,
  portField,
  readVariables,
  urlField,
} from './fields';
import {DEFAULT_RATES} from './settings';

const COUNTRIES_RULE = 'must list the countries that may be texted, such as GB,IE, or be "all"';

const countriesField = z
  .string(COUNTRIES_RULE)
  .toUpperCase()
  .pipe(listField)
  .transform(codes => (codes.join() === 'ALL' ? null : codes))
  .refine(codes => codes === null || codes.every(code => isSupportedCountry(code)), COUNTRIES_RULE);

const publicUrlField = urlField(/^https$/, 'https://earshot.example.com')
  .transform(text => new URL(text))
  .refine(url => url.pathname === '/', 'must have no path')
  .transform(url => url.origin);

/** Each variable is described in .env.example. */
const variables = z.object({
  DATABASE_URL: databaseUrlField,
  PUBLIC_URL: publicUrlField,
  MASTER_KEY: keyField,
  KANNEL_URL: urlField(
    /^https?$/,
    'http://host:13013/cgi-bin/sendsms?username=U&password=P&from=F',
  ),
  SMS_COUNTRIES: countriesField,

  HOST: z.string().optional(),
  PORT: portField.default(4000),
  TLS_CERT_FILE: fileField.optional(),
  TLS_KEY_FILE: fileField.optional(),
  TRUSTED_PROXIES: addressListField.optional(),

  MEDIA_DIR: z.string().default(''),
  S3_ENDPOINT: urlField(/^https?$/, 'https://s3.example.com').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string().default(''),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  REDIS_URL: urlField(/^rediss?$/, 'redis://:password@host:6379').optional(),

  IOS_APP_URL: urlField(/^https$/, 'https://apps.example.com/earshot').optional(),
  ANDROID_APP_URL: urlField(/^https$/, 'https://apps.example.com/earshot.apk').optional(),
  PUSH_RELAY_URL: urlField(/^https?$/, 'https://push.example.com/earshot').optional(),
  PRIVATE_SOURCE_ADDRESSES: addressListField.default([]),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portField.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),

  SMS_PER_NUMBER_PER_DAY: countField.default(SMS.perNumberPerDay),
  SMS_PER_FREE_COMPANY_PER_DAY: countField.default(SMS.perFreeCompanyPerDay),
  SMS_PER_PAID_COMPANY_PER_DAY: countField.default(SMS.perPaidCompanyPerDay),
  SMS_PER_SERVER_PER_DAY: countField.default(SMS.perServerPerDay),
  SIGN_UPS_PER_ADDRESS_PER_DAY: countField.default(SMS.signUpsPerAddressPerDay),
  REFUSALS_PER_ADDRESS_PER_HOUR: countField.default(SMS.refusalsPerAddressPerHour),
  REQUESTS_PER_MINUTE: countField.default(DEFAULT_RATES.requestsPerMinute),
  MESSAGES_PER_MINUTE: countField.default(DEFAULT_RATES.messagesPerMinute),
});

export type Environment = z.infer<typeof variables>;
export const VARIABLE_NAMES: string[] = Object.keys(variables.shape);

function checkCombinations(env: Environment, context: z.RefinementCtx): void {
  function need(name: keyof Environment, when: string): void {
    if (!env[name]) {
      context.addIssue({code: 'custom', path: [name], message: `must be set ${when}`});
    }
  }

  if (env.TLS_CERT_FILE || env.TLS_KEY_FILE) {
    need('TLS_CERT_FILE', 'with TLS_KEY_FILE');
    need('TLS_KEY_FILE', 'with TLS_CERT_FILE');
  } else {
    need(
      'TRUSTED_PROXIES',
      'to the proxy that serves TLS, unless TLS_CERT_FILE and TLS_KEY_FILE are',
    );
  }
  if (env.S3_ENDPOINT) {
    need('S3_BUCKET', 'with S3_ENDPOINT');
    need('S3_ACCESS_KEY_ID', 'with S3_ENDPOINT');
    need('S3_SECRET_ACCESS_KEY', 'with S3_ENDPOINT');
  } else {
    need('MEDIA_DIR', 'to a folder for photos and files, unless S3_ENDPOINT is');
  }
}

export function readEnvironment(env: NodeJS.ProcessEnv): Environment {
  return readVariables(variables.superRefine(checkCombinations), env);
}
