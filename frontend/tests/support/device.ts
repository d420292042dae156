/** What the fake phone reports. Tests set its fields. */
export const device = {
  language: 'en',
  timeZone: 'Europe/Paris',
  keychain: new Map(),
  apiUrl: 'http://127.0.0.1:0',
};
