/** A zone where it is now about that hour. */
export function zoneAt(hour) {
  const west = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${west < 0 ? '' : '+'}${west}`;
}

/** What the fake phone reports. Tests set its fields. */
export const device = {
  language: 'en',
  timeZone: 'Europe/Paris',
  keychain: new Map(),
  apiUrl: 'http://127.0.0.1:0',
};
