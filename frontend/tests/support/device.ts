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
  get apiUrl() {
    return process.env.EXPO_PUBLIC_API_URL;
  },
  set apiUrl(address) {
    process.env.EXPO_PUBLIC_API_URL = address;
  },
};
