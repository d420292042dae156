import { launchApi } from '../../../backend/test/support/api-process';
import { device } from './device';

/** The built API, for a whole test file. The object is filled in before the first test. */
export function useRealApi(env = {}) {
  const api = {} as Awaited<ReturnType<typeof launchApi>>;
  beforeAll(async () => void Object.assign(api, await launchApi(env)));
  beforeEach(() => void (device.apiUrl = api.url));
  afterAll(() => api.stop?.());
  return api;
}
