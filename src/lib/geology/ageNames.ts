import { MAJOR_INTERVALS, STAGES } from './timeScale';

/** Names that the chart lacks, each with the chart's oldest and youngest interval that it overlaps. */
// prettier-ignore
const TRADITIONAL_NAMES = {
  Recent: 'Holocene', Tertiary: 'Paleogene/Neogene', Cainozoic: 'Cenozoic',
  'Pre-Cambrian': 'Precambrian', Vendian: 'Ediacaran', Riphean: 'Calymmian/Cryogenian',
  // Subdivisions
  'Early Holocene': 'Greenlandian', 'Middle Holocene': 'Northgrippian',
  'Late Holocene': 'Meghalayan', 'Early Pleistocene': 'Gelasian/Calabrian',
  'Middle Pleistocene': 'Chibanian', 'Early Pliocene': 'Zanclean', 'Late Pliocene': 'Piacenzian',
  'Early Miocene': 'Aquitanian/Burdigalian', 'Middle Miocene': 'Langhian/Serravallian',
  'Late Miocene': 'Tortonian/Messinian', 'Early Oligocene': 'Rupelian',
  'Late Oligocene': 'Chattian', 'Early Eocene': 'Ypresian', 'Middle Eocene': 'Lutetian/Bartonian',
  'Late Eocene': 'Priabonian', 'Early Paleocene': 'Danian', 'Middle Paleocene': 'Selandian',
  'Late Paleocene': 'Thanetian', 'Early Tertiary': 'Paleogene', 'Late Tertiary': 'Neogene',
  'Early Permian': 'Cisuralian', 'Middle Permian': 'Guadalupian', 'Late Permian': 'Lopingian',
  'Early Carboniferous': 'Mississippian', 'Late Carboniferous': 'Pennsylvanian',
  'Early Silurian': 'Llandovery/Wenlock', 'Late Silurian': 'Ludlow/Pridoli',
  'Early Cambrian': 'Terreneuvian/Cambrian Series 2', 'Middle Cambrian': 'Miaolingian',
  'Late Cambrian': 'Furongian', 'Early Paleozoic': 'Cambrian/Silurian',
  'Late Paleozoic': 'Devonian/Permian', 'Early Proterozoic': 'Paleoproterozoic',
  'Middle Proterozoic': 'Mesoproterozoic', 'Late Proterozoic': 'Neoproterozoic',
  'Early Archean': 'Eoarchean/Paleoarchean', 'Middle Archean': 'Mesoarchean',
  'Late Archean': 'Neoarchean',
  // Europe
  Senonian: 'Coniacian/Maastrichtian', Neocomian: 'Berriasian/Hauterivian',
  Portlandian: 'Tithonian', Malm: 'Late Jurassic', Dogger: 'Middle Jurassic',
  Lias: 'Early Jurassic', Liassic: 'Early Jurassic', Trias: 'Triassic', Keuper: 'Ladinian/Rhaetian',
  Muschelkalk: 'Middle Triassic', Scythian: 'Early Triassic', Zechstein: 'Lopingian',
  Buntsandstein: 'Induan/Anisian', Rotliegend: 'Gzhelian/Wuchiapingian',
  Silesian: 'Serpukhovian/Gzhelian', Stephanian: 'Late Pennsylvanian',
  Westphalian: 'Bashkirian/Moscovian', Namurian: 'Serpukhovian/Bashkirian',
  Dinantian: 'Tournaisian/Visean', Siegenian: 'Pragian', Gedinnian: 'Lochkovian',
  Pridolian: 'Pridoli', Ludlovian: 'Ludlow', Wenlockian: 'Wenlock', Llandoverian: 'Llandovery',
  Ashgill: 'Katian/Hirnantian', Ashgillian: 'Katian/Hirnantian', Caradoc: 'Sandbian/Katian',
  Caradocian: 'Sandbian/Katian', Llandeilo: 'Darriwilian/Sandbian',
  Llandeilian: 'Darriwilian/Sandbian', Llanvirn: 'Darriwilian', Llanvirnian: 'Darriwilian',
  Arenig: 'Floian/Darriwilian', Arenigian: 'Floian/Darriwilian', Tremadoc: 'Tremadocian',
  // North America
  Ochoan: 'Lopingian', Leonardian: 'Kungurian', Wolfcampian: 'Asselian/Artinskian',
  Virgilian: 'Gzhelian', Missourian: 'Kasimovian', Desmoinesian: 'Moscovian',
  Atokan: 'Bashkirian/Moscovian', Morrowan: 'Bashkirian', Chesterian: 'Visean/Serpukhovian',
  Meramecian: 'Visean', Osagean: 'Tournaisian/Visean', Kinderhookian: 'Tournaisian',
  Cincinnatian: 'Katian/Hirnantian',
  // Combining forms, as in Permo-Triassic
  Plio: 'Pliocene', Mio: 'Miocene', Oligo: 'Oligocene', Jura: 'Jurassic', Juro: 'Jurassic',
  Rhaeto: 'Rhaetian', Permo: 'Permian', Carbo: 'Carboniferous', Devono: 'Devonian',
  Siluro: 'Silurian', Ordo: 'Ordovician', Cambro: 'Cambrian',
  'Meso-Cenozoic': 'Mesozoic/Cenozoic',
};

/** Lower-cases `text`, and gives accented, British and rock-unit spellings one form. */
function normalizeSpelling(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\(\?\)|\?/g, '')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .replace(/[‐-―]/g, '-')
    .replace(/ae/g, 'e')
    .replace(/\b(lower|lowermost|earliest)\b/g, 'early')
    .replace(/\b(mid|medial)\b/g, 'middle')
    .replace(/\b(upper|uppermost|latest)\b/g, 'late');
}

function buildKey(name: string): string {
  return normalizeSpelling(name).replace(/[ -]/g, '');
}

const CHART_INTERVALS = [...MAJOR_INTERVALS, ...STAGES];
const DEFINITIONS = [
  ...CHART_INTERVALS.map(({ name }) => [name, name] as const),
  ...Object.entries(TRADITIONAL_NAMES),
];
const BOUNDS_BY_KEY = new Map(
  DEFINITIONS.map(([name, definition]) => {
    const chartNames = definition.split('/');
    const intervals = CHART_INTERVALS.filter((interval) => chartNames.includes(interval.name));
    return [buildKey(name), intervals.flatMap(({ topMa, bottomMa }) => [topMa, bottomMa])];
  }),
);

const NAME = DEFINITIONS.map(([name]) => normalizeSpelling(name))
  .sort((first, second) => second.length - first.length)
  .join('|');
const SUBDIVISIONS = ['early', 'middle', 'late'];
const SUBDIVISION = `(?:${SUBDIVISIONS.join('|')})`;
const ERA_PREFIX = '(?:paleo|meso|neo|eo)';
const PREFIX = `(?:${SUBDIVISION}|${ERA_PREFIX})`;
const SEPARATOR = '(?:[ ,;:./&()-]|\\b(?:to|through|and|or)\\b)';
const FILLER =
  '\\b(?:from|age|epoch|period|era|eon|stage|series|system|undivided|undifferentiated|probably|possibly)\\b';

/** A name with the prefixes that share it: "early to middle jurassic", "meso- to neoarchean". */
const TERM_PATTERN = new RegExp(`((?:${PREFIX}${SEPARATOR}+)*${PREFIX}[ -]?)?(${NAME})`, 'g');
/** A prefix, after any subdivision that narrows it: "late early", "middle-neo". */
const PREFIX_PATTERN = new RegExp(`(${SUBDIVISION}(?: |-?(?=${ERA_PREFIX})))?(${PREFIX})`, 'g');
/** A whole name of the form "cretaceous (late)". */
const INVERTED_NAME_PATTERN = new RegExp(`^(\\w+) \\((${SUBDIVISION})\\)$`);
const REMAINDER_PATTERN = new RegExp(`^(?:${SEPARATOR}|${FILLER})*$`);

/** An informal subdivision, such as "late Campanian", gets the bounds of the whole interval. */
function findBounds(prefix: string, name: string): number[] | undefined {
  const bounds = BOUNDS_BY_KEY.get(buildKey(prefix + name));
  return bounds ?? (SUBDIVISIONS.includes(prefix) ? findBounds('', name) : undefined);
}

/**
 * Returns the bounds of `name` under each prefix. The "middle" of "middle to late neo" divides
 * what "late" divides. That of "middle and late early miocene" may also be the Middle Miocene, so
 * its bounds are undefined.
 */
function listTermBounds(prefixText: string, name: string): (number[] | undefined)[] {
  const matches = [...prefixText.matchAll(PREFIX_PATTERN)];
  if (matches.length === 0) return [findBounds('', name)];

  return matches.map(([, narrowing, prefix = ''], index) => {
    const narrowedPrefix = matches.slice(index).find((match) => match[1])?.[2];
    if (narrowing || !narrowedPrefix || !SUBDIVISIONS.includes(prefix)) {
      return findBounds(prefix, name);
    }
    const isAmbiguous =
      SUBDIVISIONS.includes(narrowedPrefix) && BOUNDS_BY_KEY.has(buildKey(prefix + name));
    return isAmbiguous ? undefined : findBounds(narrowedPrefix, name);
  });
}

/**
 * Returns the bounds, in Ma, of every interval that `ageName` names. Returns none unless every word
 * is recognised, because one such as "pre" or "older" changes the meaning of the rest.
 */
export function listNamedAges(ageName: string): number[] {
  const text = normalizeSpelling(ageName).replace(INVERTED_NAME_PATTERN, '$2 $1');
  if (!REMAINDER_PATTERN.test(text.replace(TERM_PATTERN, ' '))) return [];

  const termBounds = [...text.matchAll(TERM_PATTERN)].flatMap(([, prefixes = '', name = '']) =>
    listTermBounds(prefixes, name),
  );
  return termBounds.every((bounds) => bounds !== undefined) ? termBounds.flat() : [];
}
