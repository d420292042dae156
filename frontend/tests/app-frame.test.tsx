import { screen } from '@testing-library/react-native';
import { translator } from '@/i18n/translate';
import { formatMoney } from '@/utils/format';
import { device } from './support/device';
import { openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';

const api = useRealApi();

test("the tabs are in the device's language", async () => {
  device.language = 'fr';
  await openAppAs(await api.website.user());
  expect(await screen.findByLabelText('Réglages')).toBeTruthy();
});

test('amounts keep their cents and carry their own sign', () => {
  expect(formatMoney('12.49', 'EUR', 'en', { signed: true })).toBe('+€12.49');
  expect(formatMoney('-1184.60', 'EUR', 'fr')).toBe('−1\u202f184,60\u00a0€');
  expect(formatMoney('0.00', 'EUR', 'en', { signed: true })).toBe('€0.00');
});

test("users' text stays text in a message", () => {
  expect(translator('en')('common.offlineSince', { time: '$& %{time}' })).toBe(
    'Offline · last updated $& %{time}',
  );
});
