import {
  getAllCountries,
  getCountry,
  getTimezone,
  getTimezonesForCountry,
} from 'countries-and-timezones';

export type Region = {country: string; timezone: string};

const HOME_REGION: Region = {country: 'IN', timezone: 'Asia/Kolkata'};

export const readDeviceRegion = (): Region => {
  const zone = getTimezone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  const country = zone?.countries[0];
  return zone && country ? {country, timezone: zone.aliasOf ?? zone.name} : HOME_REGION;
};

export const countryName = (country: string) => getCountry(country)?.name ?? country;

export const timezoneName = (timezone: string) => timezone.replaceAll('_', ' ');

/** Each country once for each of its zones, so that one choice settles both. */
export const listRegions = () =>
  Object.values(getAllCountries())
    .sort((a, b) => a.name.localeCompare(b.name))
    .flatMap(({id, name}) =>
      getTimezonesForCountry(id).map(zone => ({
        country: id,
        timezone: zone.name,
        title: name,
        subtitle: `${timezoneName(zone.name)} (UTC${zone.utcOffsetStr})`,
      })),
    );
