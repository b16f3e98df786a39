import type {Environment} from './environment';
import {DEFAULT_RATES, type Settings} from './settings';

export function productionSettings(env: Environment, dashboardDir: string): Settings {
  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    masterKey: env.MASTER_KEY,
    trustedProxies: env.TRUSTED_PROXIES ?? [],
    dashboardDir,
    appLinks: {ios: env.IOS_APP_URL, android: env.ANDROID_APP_URL},
    privateSourceAddresses: env.PRIVATE_SOURCE_ADDRESSES,
    smsPolicy: {
      allowedCountries: env.SMS_COUNTRIES,
      perNumberPerDay: env.SMS_PER_NUMBER_PER_DAY,
      perFreeCompanyPerDay: env.SMS_PER_FREE_COMPANY_PER_DAY,
      perPaidCompanyPerDay: env.SMS_PER_PAID_COMPANY_PER_DAY,
      perServerPerDay: env.SMS_PER_SERVER_PER_DAY,
      signUpsPerAddressPerDay: env.SIGN_UPS_PER_ADDRESS_PER_DAY,
      refusalsPerAddressPerHour: env.REFUSALS_PER_ADDRESS_PER_HOUR,
    },
    rates: {
      ...DEFAULT_RATES,
      requestsPerMinute: env.REQUESTS_PER_MINUTE,
      messagesPerMinute: env.MESSAGES_PER_MINUTE,
    },
  };
}
