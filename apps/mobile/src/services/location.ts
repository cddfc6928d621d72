import { isCountry } from '@seller-console/domain';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type CountryFix = { country: string } | { problem: 'denied' | 'unknown' };

/** A device with no signal may never answer. */
const PATIENCE_MS = 15_000;

async function countryHere(): Promise<CountryFix> {
  // The country bounds are large, so they load only when they are needed.
  const [{ coords }, { iso1A2Code }] = await Promise.all([
    getCurrentPositionAsync({ accuracy: Accuracy.Low }),
    import('@rapideditor/country-coder'),
  ]);
  const point: [number, number] = [coords.longitude, coords.latitude];
  // Hong Kong is a territory that sellers name as their country; the Canary Islands are not.
  const codes = [iso1A2Code(point, { level: 'territory' }), iso1A2Code(point)];
  const country = codes.find((code) => code && isCountry(code));
  return country ? { country } : { problem: 'unknown' };
}

/** Asks for permission and finds the country on the device itself. The position goes nowhere. */
export async function locateCountry(): Promise<CountryFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status === 'denied') return { problem: 'denied' };
    const givingUp = new Promise<CountryFix>((resolve) => {
      timer = setTimeout(() => resolve({ problem: 'unknown' }), PATIENCE_MS);
    });
    return await Promise.race([countryHere(), givingUp]);
  } catch {
    return { problem: 'unknown' };
  } finally {
    clearTimeout(timer);
  }
}
