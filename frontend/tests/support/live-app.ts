import { screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '../../src/stores/connection.store';
import { usePreferences } from '../../src/stores/preferences.store';
import { device } from './device';
import { openAppAs } from './open-app';
import { useRealApi } from './real-api';

const PRICE = { gross: '15.00', commission: '2.00', fees: '0.51' };

export const total = (text) =>
  waitFor(() =>
    expect(screen.getByTestId('net-today')).toHaveAccessibleName(text),
  );

/** A real API, and a phone whose day is half gone. */
export function useLiveApp() {
  const api = useRealApi();
  beforeEach(() => {
    // A zone where it is about noon, whenever this runs.
    const west = new Date().getUTCHours() - 12;
    device.timeZone = `Etc/GMT${west < 0 ? '' : '+'}${west}`;
    usePreferences.setState(usePreferences.getInitialState());
    setOnline(true);
  });

  async function liveRace() {
    const race = await api.race();
    await openAppAs(race.userId);
    await screen.findByText('Live');
    const sell = (fields = {}) =>
      api.website.order(race.eventId, [race.photoId], { ...PRICE, ...fields });
    return { ...race, sell };
  }

  return { api, liveRace };
}
