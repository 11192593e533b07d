// Names, boundaries and colours: International Commission on Stratigraphy, International
// Chronostratigraphic Chart 2026-06 (CC BY 4.0). Lower and Upper are written as Early and Late.

/** In millions of years; `topMa` is the younger bound. */
export interface AgeSpan {
  topMa: number;
  bottomMa: number;
}

interface TimeInterval extends AgeSpan {
  name: string;
  color: string;
}

type ChartRow = [name: string, bottomMa: number, hexColor: string];

/** `rows` run from youngest to oldest, and each has the previous row's bottom as its top. */
function buildIntervals(topMa: number, rows: ChartRow[]): TimeInterval[] {
  return rows.map(([name, bottomMa, hexColor], index) => ({
    name,
    topMa: rows[index - 1]?.[1] ?? topMa,
    bottomMa,
    color: `#${hexColor}`,
  }));
}

export const PRECAMBRIAN = { name: 'Precambrian', topMa: 538.8, bottomMa: 4567, color: '#F74370' };

// prettier-ignore
const EONS = buildIntervals(0, [
  ['Phanerozoic', 538.8, '9AD9DD'], ['Proterozoic', 2500, 'F73563'], ['Archean', 4031, 'F0047F'],
  ['Hadean', 4567, 'AE027E'],
]);

// prettier-ignore
const ERAS = buildIntervals(0, [
  ['Cenozoic', 66, 'F2F91D'], ['Mesozoic', 251.902, '67C5CA'], ['Paleozoic', 538.8, '99C08D'],
  ['Neoproterozoic', 1000, 'FEB342'], ['Mesoproterozoic', 1600, 'FDB462'],
  ['Paleoproterozoic', 2500, 'F74370'], ['Neoarchean', 2800, 'F99BC1'],
  ['Mesoarchean', 3200, 'F768A9'], ['Paleoarchean', 3600, 'F4449F'], ['Eoarchean', 4031, 'DA037F'],
]);

// prettier-ignore
export const PHANEROZOIC_PERIODS = buildIntervals(0, [
  ['Quaternary', 2.58, 'F9F97F'], ['Neogene', 23.04, 'FFE619'], ['Paleogene', 66, 'FD9A52'],
  ['Cretaceous', 143.1, '7FC64E'], ['Jurassic', 201.4, '34B2C9'], ['Triassic', 251.902, '812B92'],
  ['Permian', 298.9, 'F04028'], ['Carboniferous', 358.86, '67A599'], ['Devonian', 419.62, 'CB8C37'],
  ['Silurian', 443.1, 'B3E1B6'], ['Ordovician', 486.85, '009270'], ['Cambrian', 538.8, '7FA056'],
]);

// prettier-ignore
const PROTEROZOIC_PERIODS = buildIntervals(538.8, [
  ['Ediacaran', 635, 'FED96A'], ['Cryogenian', 720, 'FECC5C'], ['Tonian', 1000, 'FEBF4E'],
  ['Stenian', 1200, 'FED99A'], ['Ectasian', 1400, 'FDCC8A'], ['Calymmian', 1600, 'FDC07A'],
  ['Statherian', 1800, 'F875A7'], ['Orosirian', 2050, 'F76898'], ['Rhyacian', 2300, 'F75B89'],
  ['Siderian', 2500, 'F74F7C'],
]);

// prettier-ignore
const SUBPERIODS = buildIntervals(298.9, [
  ['Pennsylvanian', 323.4, '7EBCC6'], ['Mississippian', 358.86, '678F66'],
]);

// prettier-ignore
const EPOCHS = buildIntervals(0, [
  ['Holocene', 0.0117, 'FEEBD2'], ['Pleistocene', 2.58, 'FFEFAF'], ['Pliocene', 5.333, 'FFFF99'],
  ['Miocene', 23.04, 'FFFF00'], ['Oligocene', 33.9, 'FEC07A'], ['Eocene', 56, 'FDB46C'],
  ['Paleocene', 66, 'FDA75F'], ['Late Cretaceous', 100.5, 'A6D84A'],
  ['Early Cretaceous', 143.1, '8CCD57'], ['Late Jurassic', 161.5, 'B3E3EE'],
  ['Middle Jurassic', 174.7, '80CFD8'], ['Early Jurassic', 201.4, '42AED0'],
  ['Late Triassic', 237, 'BD8CC3'], ['Middle Triassic', 247, 'B168B1'],
  ['Early Triassic', 251.902, '983999'], ['Lopingian', 259.857, 'FBA794'],
  ['Guadalupian', 274.4, 'FB745C'], ['Cisuralian', 298.9, 'EF5845'],
  ['Late Pennsylvanian', 307, 'BFD0BA'], ['Middle Pennsylvanian', 315.2, 'A6C7B7'],
  ['Early Pennsylvanian', 323.4, '8CBEB4'], ['Late Mississippian', 330.3, 'B3BE6C'],
  ['Middle Mississippian', 346.7, '99B46C'], ['Early Mississippian', 358.86, '80AB6C'],
  ['Late Devonian', 382.31, 'F1E19D'], ['Middle Devonian', 393.47, 'F1C868'],
  ['Early Devonian', 419.62, 'E5AC4D'], ['Pridoli', 422.7, 'E6F5E1'], ['Ludlow', 426.7, 'BFE6CF'],
  ['Wenlock', 432.9, 'B3E1C2'], ['Llandovery', 443.1, '99D7B3'],
  ['Late Ordovician', 458.2, '7FCA93'], ['Middle Ordovician', 471.3, '4DB47E'],
  ['Early Ordovician', 486.85, '1A9D6F'], ['Furongian', 497, 'B3E095'],
  ['Miaolingian', 506.5, 'A6CF86'], ['Cambrian Series 2', 521, '99C078'],
  ['Terreneuvian', 538.8, '8CB06C'],
]);

// prettier-ignore
export const STAGES = buildIntervals(0, [
  ['Meghalayan', 0.0042, 'FDEDEC'], ['Northgrippian', 0.0082, 'FDECE4'],
  ['Greenlandian', 0.0117, 'FEECDB'], ['Late Pleistocene', 0.129, 'FFF2D3'],
  ['Chibanian', 0.774, 'FFF2C7'], ['Calabrian', 1.8, 'FFF2BA'], ['Gelasian', 2.58, 'FFEDB3'],
  ['Piacenzian', 3.6, 'FFFFBF'], ['Zanclean', 5.333, 'FFFFB3'], ['Messinian', 7.246, 'FFFF73'],
  ['Tortonian', 11.63, 'FFFF66'], ['Serravallian', 13.82, 'FFFF59'], ['Langhian', 15.98, 'FFFF4D'],
  ['Burdigalian', 20.45, 'FFFF41'], ['Aquitanian', 23.03, 'FFFF33'], ['Chattian', 27.3, 'FEE6AA'],
  ['Rupelian', 33.9, 'FED99A'], ['Priabonian', 37.71, 'FDCDA1'], ['Bartonian', 41.03, 'FDC091'],
  ['Lutetian', 48.07, 'FDB482'], ['Ypresian', 56, 'FCA773'], ['Thanetian', 59.24, 'FDBF6F'],
  ['Selandian', 61.66, 'FEBF65'], ['Danian', 66, 'FDB462'], ['Maastrichtian', 72.2, 'F2FA8C'],
  ['Campanian', 83.6, 'E6F47F'], ['Santonian', 85.7, 'D9EF74'], ['Coniacian', 89.8, 'CCE968'],
  ['Turonian', 93.9, 'BFE35D'], ['Cenomanian', 100.5, 'B3DE53'], ['Albian', 113.2, 'CCEA97'],
  ['Aptian', 121.4, 'BFE48A'], ['Barremian', 125.77, 'B3DF7F'], ['Hauterivian', 132.6, 'A6D975'],
  ['Valanginian', 137.05, '99D36A'], ['Berriasian', 143.1, '8CCD60'],
  ['Tithonian', 149.2, 'D9F1F7'], ['Kimmeridgian', 154.8, 'CCECF4'], ['Oxfordian', 161.5, 'BFE7F1'],
  ['Callovian', 165.3, 'BFE7E5'], ['Bathonian', 168.2, 'B3E2E3'], ['Bajocian', 170.9, 'A6DDE0'],
  ['Aalenian', 174.7, '9AD9DD'], ['Toarcian', 184.2, '99CEE3'], ['Pliensbachian', 192.9, '80C5DD'],
  ['Sinemurian', 199.5, '67BCD8'], ['Hettangian', 201.4, '4EB3D3'], ['Rhaetian', 205.7, 'E3B9DB'],
  ['Norian', 227.3, 'D6AAD3'], ['Carnian', 237, 'C99BCB'], ['Ladinian', 241.464, 'C983BF'],
  ['Anisian', 247, 'BC75B7'], ['Olenekian', 250.8, 'B051A5'], ['Induan', 251.902, 'A4469F'],
  ['Changhsingian', 254.14, 'FCC0B2'], ['Wuchiapingian', 259.857, 'FCB4A2'],
  ['Capitanian', 264.28, 'FB9A85'], ['Wordian', 266.9, 'FB8D76'], ['Roadian', 274.4, 'FB8069'],
  ['Kungurian', 283.3, 'E38776'], ['Artinskian', 290.1, 'E37B68'], ['Sakmarian', 293.52, 'E36F5C'],
  ['Asselian', 298.9, 'E36350'], ['Gzhelian', 303.7, 'CCD4C7'], ['Kasimovian', 307, 'BFD0C5'],
  ['Moscovian', 315.2, 'B3CBB9'], ['Bashkirian', 323.4, '99C2B5'],
  ['Serpukhovian', 330.3, 'BFC26B'], ['Visean', 346.7, 'A6B96C'], ['Tournaisian', 358.86, '8CB06C'],
  ['Famennian', 372.15, 'F2EDB3'], ['Frasnian', 382.31, 'F2EDAD'], ['Givetian', 387.95, 'F1E185'],
  ['Eifelian', 393.47, 'F1D576'], ['Emsian', 410.62, 'E5D075'], ['Pragian', 413.02, 'E5C468'],
  ['Lochkovian', 419.62, 'E5B75A'], ['Pridoli', 422.7, 'E6F5E1'], ['Ludfordian', 425, 'D9F0DF'],
  ['Gorstian', 426.7, 'CCECDD'], ['Homerian', 430.6, 'CCEBD1'], ['Sheinwoodian', 432.9, 'BFE6C3'],
  ['Telychian', 438.6, 'BFE6CF'], ['Aeronian', 440.5, 'B3E1C2'], ['Rhuddanian', 443.1, 'A6DCB5'],
  ['Hirnantian', 445.2, 'A6DBAB'], ['Katian', 452.8, '99D69F'], ['Sandbian', 458.2, '8CD094'],
  ['Darriwilian', 469.4, '74C69C'], ['Dapingian', 471.3, '66C092'], ['Floian', 477.1, '41B087'],
  ['Tremadocian', 486.85, '33A97E'], ['Cambrian Stage 10', 491, 'E6F5C9'],
  ['Jiangshanian', 494.2, 'D9F0BB'], ['Paibian', 497, 'CCEBAE'], ['Guzhangian', 500.5, 'CCDFAA'],
  ['Drumian', 504.5, 'BFD99D'], ['Wuliuan', 506.5, 'B3D492'], ['Cambrian Stage 4', 514.5, 'B3CA8E'],
  ['Cambrian Stage 3', 521, 'A6C583'], ['Cambrian Stage 2', 529, 'A6BA80'],
  ['Fortunian', 538.8, '99B575'],
]);

/** Every rank above the stage. */
export const MAJOR_INTERVALS = [
  PRECAMBRIAN,
  ...PHANEROZOIC_PERIODS,
  ...EONS,
  ...ERAS,
  ...PROTEROZOIC_PERIODS,
  ...SUBPERIODS,
  ...EPOCHS,
];
