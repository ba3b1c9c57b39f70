import { getLocales } from 'expo-localization';

/** The region in which the server reads a phone number that has no country code. */
export function getPhoneRegion(): string | undefined {
  const { regionCode } = getLocales()[0];
  // A locale can name a numeric area, such as 419 for Latin America, which has no dialling plan.
  return regionCode !== null && /^[A-Z]{2}$/.test(regionCode) ? regionCode : undefined;
}
