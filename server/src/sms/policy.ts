/** How much SMS may be sent, since each one costs the operator money. */
export interface SmsPolicy {
  /** ISO 3166 codes of the countries that may be texted, or null for all. */
  allowedCountries: string[] | null;
  perNumberPerDay: number;
  perFreeCompanyPerDay: number;
  perPaidCompanyPerDay: number;
  perServerPerDay: number;
  signUpsPerAddressPerDay: number;
  refusalsPerAddressPerHour: number;
}
