import type { Language } from '../account/language';
import type { SupportedCountry } from './countries';
import { calculateDistanceM, type LatLng } from './distance';
import { TOWNS, type Town } from './towns';

/** Beyond this distance a town's name no longer describes a position. */
const MAX_TOWN_DISTANCE_M = 35_000;
const LOCAL_LANGUAGES: Partial<Record<SupportedCountry, Language>> = {
  PH: 'fil',
  TH: 'th',
  VN: 'vi',
};

function normalizeTownName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/[\u0300-\u036F]|[\s.,\u200B-]/g, '');
}

export function getTownName(town: Town, language: Language): string {
  return (LOCAL_LANGUAGES[town.country] === language && town.localName) || town.name;
}

/** Ignores case, accents and spacing. */
export function searchTowns(searchText: string): Town[] {
  const normalizedText = normalizeTownName(searchText);
  return TOWNS.filter(({ name, localName = '', aliases = '' }) =>
    [name, localName, aliases].some((text) => normalizeTownName(text).includes(normalizedText)),
  );
}

/** Returns the town that free text such as "Hải Châu, Đà Nẵng" names in one of its parts. */
export function findNamedTown(text: string): Town | undefined {
  const parts = text.split(',').map(normalizeTownName);
  return TOWNS.find(({ name, localName = name }) =>
    [name, localName].some((townName) => parts.includes(normalizeTownName(townName))),
  );
}

/** For null, returns the largest town of all. */
export function getLargestTown(countryCode: SupportedCountry | null): Town {
  return TOWNS.find(({ country }) => country === countryCode) ?? TOWNS[0];
}

export function sortTownsByDistance(position: LatLng): Town[] {
  return [...TOWNS].sort(
    (a, b) => calculateDistanceM(position, a) - calculateDistanceM(position, b),
  );
}

export function findNearestTown(position: LatLng): Town {
  return TOWNS.reduce((nearest, town) =>
    calculateDistanceM(position, town) < calculateDistanceM(position, nearest) ? town : nearest,
  );
}

/** Returns null when no listed town is close to `position`. */
export function findPlaceName(position: LatLng, language: Language): string | null {
  const town = findNearestTown(position);
  const isClose = calculateDistanceM(position, town) <= MAX_TOWN_DISTANCE_M;
  return isClose ? getTownName(town, language) : null;
}
