import { screen, waitFor } from '@testing-library/react-native';
import { usePreferences } from '@/stores/preferences.store';
import { openAppAs } from './open-app';
import { useRealApi } from './real-api';

const PRICE = { gross: '15.00', commission: '2.00', fees: '0.51' };

export const total = (text) =>
  waitFor(() =>
    expect(screen.getByTestId('net-today')).toHaveAccessibleName(text),
  );

/** A real API, and a phone with every alert on. */
export function useLiveApp() {
  const api = useRealApi();
  beforeEach(
    () => void usePreferences.setState(usePreferences.getInitialState()),
  );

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
