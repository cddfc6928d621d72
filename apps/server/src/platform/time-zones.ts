import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';

const packedZones = new Map<string, string>();

export function timeZoneNames(): string[] {
  return moment.tz.names();
}

/** One zone's whole history, in the form that the domain's `addTimeZone` takes. */
export function packedTimeZone(name: string): string {
  const zone = moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone ${name}`);
  const packed = packedZones.get(name) ?? moment.tz.pack({ ...zone, name });
  packedZones.set(name, packed);
  return packed;
}
