import 'expo-sqlite/localStorage/install';

/** The state of the simulated services. Like a real server's, it is outside the app's database. */
export type DevFlag =
  | 'isBoughtOnThisDevice'
  | 'isBoughtOnAnotherDevice'
  | 'isPurchaseCancelled'
  | 'isPurchaseRefused'
  | 'isStoreUnreachable'
  | 'isWeatherOffline';

export function getDevFlag(flag: DevFlag): boolean {
  return localStorage.getItem(flag) === 'true';
}

export function setDevFlag(flag: DevFlag, value: boolean): void {
  localStorage.setItem(flag, String(value));
}

/** Only browsers define `navigator.onLine`. On a phone, the dev panel's switches simulate this. */
export function isBrowserOffline(): boolean {
  return navigator.onLine === false;
}
