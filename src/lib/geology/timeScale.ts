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

export const PRECAMBRIAN: TimeInterval = {
  name: 'Precambrian',
  topMa: 538.8,
  bottomMa: 4567,
  color: '#F74370',
};

/** Oldest first. */
export const PHANEROZOIC_PERIODS: TimeInterval[] = [
  { name: 'Cambrian', topMa: 486.85, bottomMa: 538.8, color: '#7FA056' },
  { name: 'Ordovician', topMa: 443.1, bottomMa: 486.85, color: '#009270' },
  { name: 'Silurian', topMa: 419.62, bottomMa: 443.1, color: '#B3E1B6' },
  { name: 'Devonian', topMa: 358.86, bottomMa: 419.62, color: '#CB8C37' },
  { name: 'Carboniferous', topMa: 298.9, bottomMa: 358.86, color: '#67A599' },
  { name: 'Permian', topMa: 251.902, bottomMa: 298.9, color: '#F04028' },
  { name: 'Triassic', topMa: 201.4, bottomMa: 251.902, color: '#812B92' },
  { name: 'Jurassic', topMa: 143.1, bottomMa: 201.4, color: '#34B2C9' },
  { name: 'Cretaceous', topMa: 66, bottomMa: 143.1, color: '#7FC64E' },
  { name: 'Paleogene', topMa: 23.04, bottomMa: 66, color: '#FD9A52' },
  { name: 'Neogene', topMa: 2.58, bottomMa: 23.04, color: '#FFE619' },
  { name: 'Quaternary', topMa: 0, bottomMa: 2.58, color: '#F9F97F' },
];

/** Every rank from eon to epoch. */
export const TIME_INTERVALS: TimeInterval[] = [
  PRECAMBRIAN,
  ...PHANEROZOIC_PERIODS,
  { name: 'Phanerozoic', topMa: 0, bottomMa: 538.8, color: '#9AD9DD' },
  { name: 'Proterozoic', topMa: 538.8, bottomMa: 2500, color: '#F73563' },
  { name: 'Archean', topMa: 2500, bottomMa: 4031, color: '#F0047F' },
  { name: 'Hadean', topMa: 4031, bottomMa: 4567, color: '#AE027E' },
  { name: 'Cenozoic', topMa: 0, bottomMa: 66, color: '#F2F91D' },
  { name: 'Mesozoic', topMa: 66, bottomMa: 251.902, color: '#67C5CA' },
  { name: 'Paleozoic', topMa: 251.902, bottomMa: 538.8, color: '#99C08D' },
  { name: 'Neoproterozoic', topMa: 538.8, bottomMa: 1000, color: '#FEB342' },
  { name: 'Mesoproterozoic', topMa: 1000, bottomMa: 1600, color: '#FDB462' },
  { name: 'Paleoproterozoic', topMa: 1600, bottomMa: 2500, color: '#F74370' },
  { name: 'Neoarchean', topMa: 2500, bottomMa: 2800, color: '#F99BC1' },
  { name: 'Mesoarchean', topMa: 2800, bottomMa: 3200, color: '#F768A9' },
  { name: 'Paleoarchean', topMa: 3200, bottomMa: 3600, color: '#F4449F' },
  { name: 'Eoarchean', topMa: 3600, bottomMa: 4031, color: '#DA037F' },
  { name: 'Ediacaran', topMa: 538.8, bottomMa: 635, color: '#FED96A' },
  { name: 'Cryogenian', topMa: 635, bottomMa: 720, color: '#FECC5C' },
  { name: 'Tonian', topMa: 720, bottomMa: 1000, color: '#FEBF4E' },
  { name: 'Stenian', topMa: 1000, bottomMa: 1200, color: '#FED99A' },
  { name: 'Ectasian', topMa: 1200, bottomMa: 1400, color: '#FDCC8A' },
  { name: 'Calymmian', topMa: 1400, bottomMa: 1600, color: '#FDC07A' },
  { name: 'Statherian', topMa: 1600, bottomMa: 1800, color: '#F875A7' },
  { name: 'Orosirian', topMa: 1800, bottomMa: 2050, color: '#F76898' },
  { name: 'Rhyacian', topMa: 2050, bottomMa: 2300, color: '#F75B89' },
  { name: 'Siderian', topMa: 2300, bottomMa: 2500, color: '#F74F7C' },
  { name: 'Pennsylvanian', topMa: 298.9, bottomMa: 323.4, color: '#7EBCC6' },
  { name: 'Mississippian', topMa: 323.4, bottomMa: 358.86, color: '#678F66' },
  { name: 'Holocene', topMa: 0, bottomMa: 0.0117, color: '#FEEBD2' },
  { name: 'Pleistocene', topMa: 0.0117, bottomMa: 2.58, color: '#FFEFAF' },
  { name: 'Pliocene', topMa: 2.58, bottomMa: 5.333, color: '#FFFF99' },
  { name: 'Miocene', topMa: 5.333, bottomMa: 23.04, color: '#FFFF00' },
  { name: 'Oligocene', topMa: 23.04, bottomMa: 33.9, color: '#FEC07A' },
  { name: 'Eocene', topMa: 33.9, bottomMa: 56, color: '#FDB46C' },
  { name: 'Paleocene', topMa: 56, bottomMa: 66, color: '#FDA75F' },
  { name: 'Late Cretaceous', topMa: 66, bottomMa: 100.5, color: '#A6D84A' },
  { name: 'Early Cretaceous', topMa: 100.5, bottomMa: 143.1, color: '#8CCD57' },
  { name: 'Late Jurassic', topMa: 143.1, bottomMa: 161.5, color: '#B3E3EE' },
  { name: 'Middle Jurassic', topMa: 161.5, bottomMa: 174.7, color: '#80CFD8' },
  { name: 'Early Jurassic', topMa: 174.7, bottomMa: 201.4, color: '#42AED0' },
  { name: 'Late Triassic', topMa: 201.4, bottomMa: 237, color: '#BD8CC3' },
  { name: 'Middle Triassic', topMa: 237, bottomMa: 247, color: '#B168B1' },
  { name: 'Early Triassic', topMa: 247, bottomMa: 251.902, color: '#983999' },
  { name: 'Lopingian', topMa: 251.902, bottomMa: 259.857, color: '#FBA794' },
  { name: 'Guadalupian', topMa: 259.857, bottomMa: 274.4, color: '#FB745C' },
  { name: 'Cisuralian', topMa: 274.4, bottomMa: 298.9, color: '#EF5845' },
  { name: 'Late Pennsylvanian', topMa: 298.9, bottomMa: 307, color: '#BFD0BA' },
  { name: 'Middle Pennsylvanian', topMa: 307, bottomMa: 315.2, color: '#A6C7B7' },
  { name: 'Early Pennsylvanian', topMa: 315.2, bottomMa: 323.4, color: '#8CBEB4' },
  { name: 'Late Mississippian', topMa: 323.4, bottomMa: 330.3, color: '#B3BE6C' },
  { name: 'Middle Mississippian', topMa: 330.3, bottomMa: 346.7, color: '#99B46C' },
  { name: 'Early Mississippian', topMa: 346.7, bottomMa: 358.86, color: '#80AB6C' },
  { name: 'Late Devonian', topMa: 358.86, bottomMa: 382.31, color: '#F1E19D' },
  { name: 'Middle Devonian', topMa: 382.31, bottomMa: 393.47, color: '#F1C868' },
  { name: 'Early Devonian', topMa: 393.47, bottomMa: 419.62, color: '#E5AC4D' },
  { name: 'Pridoli', topMa: 419.62, bottomMa: 422.7, color: '#E6F5E1' },
  { name: 'Ludlow', topMa: 422.7, bottomMa: 426.7, color: '#BFE6CF' },
  { name: 'Wenlock', topMa: 426.7, bottomMa: 432.9, color: '#B3E1C2' },
  { name: 'Llandovery', topMa: 432.9, bottomMa: 443.1, color: '#99D7B3' },
  { name: 'Late Ordovician', topMa: 443.1, bottomMa: 458.2, color: '#7FCA93' },
  { name: 'Middle Ordovician', topMa: 458.2, bottomMa: 471.3, color: '#4DB47E' },
  { name: 'Early Ordovician', topMa: 471.3, bottomMa: 486.85, color: '#1A9D6F' },
  { name: 'Furongian', topMa: 486.85, bottomMa: 497, color: '#B3E095' },
  { name: 'Miaolingian', topMa: 497, bottomMa: 506.5, color: '#A6CF86' },
  { name: 'Cambrian Series 2', topMa: 506.5, bottomMa: 521, color: '#99C078' },
  { name: 'Terreneuvian', topMa: 521, bottomMa: 538.8, color: '#8CB06C' },
];
