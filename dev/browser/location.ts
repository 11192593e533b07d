import type { LocationPermission, LocationService } from '@/src/services/location';

/** Set this localStorage key to "undetermined", "denied", "disabled", "no_fix" or "slow_fix". */
const SCENARIO_KEY = 'dev/location';

/** Set this key to JSON such as {"lat":50.625,"lon":-115.25} to look at another map. */
const POSITION_KEY = 'dev/position';

const SLOW_FIX_DELAY_MS = 15_000;

export const SAMPLE_MAP_POSITION = { lat: 39.67, lon: -105.2, accuracyMeters: 6 };

async function getPermission(): Promise<LocationPermission> {
  const scenario = localStorage.getItem(SCENARIO_KEY);
  return scenario === 'denied' || scenario === 'undetermined' ? scenario : 'granted';
}

export const sampleLocation: LocationService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.setItem(SCENARIO_KEY, 'granted');
    return getPermission();
  },
  isEnabled: async () => localStorage.getItem(SCENARIO_KEY) !== 'disabled',
  async getPosition() {
    if (localStorage.getItem(SCENARIO_KEY) === 'no_fix') throw new Error('Simulated: no fix.');
    if (localStorage.getItem(SCENARIO_KEY) === 'slow_fix') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_FIX_DELAY_MS));
    }
    return { ...SAMPLE_MAP_POSITION, ...JSON.parse(localStorage.getItem(POSITION_KEY) ?? '{}') };
  },
};
