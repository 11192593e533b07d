export interface SampleUnit {
  name: string;
  lithology: string;
  ageName: string;
  /** The youngest age, then the oldest. */
  ageRangeMa: [number, number];
  description: string;
  /** Omitted for some units, which the app then colours by age. */
  color?: string;
}

export const BASEMENT: SampleUnit = {
  name: 'Front Range gneiss (Idaho Springs Formation)',
  lithology: 'gneiss, schist, migmatite',
  ageName: 'Paleoproterozoic',
  ageRangeMa: [1700, 1780],
  description:
    'Banded biotite and feldspar gneiss, folded and cut by pink pegmatite. It forms the foothills west of the Great Unconformity.',
};

/** West to east, oldest first. `baseKm` is the distance of the western contact from the centre. */
export const BELTS: (SampleUnit & { baseKm: number })[] = [
  {
    baseKm: -3.05,
    name: 'Fountain Formation',
    lithology: 'arkosic sandstone, conglomerate',
    ageName: 'Pennsylvanian to Early Permian',
    ageRangeMa: [295, 310],
    description:
      'Coarse red sandstone and conglomerate, shed by the Ancestral Rocky Mountains onto alluvial fans. Its tilted slabs frame Red Rocks Amphitheatre.',
    color: '#7ebcc6',
  },
  {
    baseKm: -1.95,
    name: 'Lyons Sandstone',
    lithology: 'quartz sandstone',
    ageName: 'Early Permian',
    ageRangeMa: [275, 285],
    description:
      'Buff to pink, well-sorted sandstone with large dune cross-beds and pebbly stream channels.',
  },
  {
    baseKm: -1.25,
    name: 'Lykins Formation',
    lithology: 'siltstone, mudstone, limestone',
    ageName: 'Late Permian to Early Triassic',
    ageRangeMa: [247, 260],
    description:
      'Soft brick-red siltstone and mudstone that form a valley, with thin ledges of crinkled stromatolitic limestone.',
    color: '#983999',
  },
  {
    baseKm: -0.42,
    name: 'Morrison Formation',
    lithology: 'sandstone, mudstone',
    ageName: 'Late Jurassic',
    ageRangeMa: [145, 152],
    description:
      'Green, grey and maroon floodplain mudstone with channel sandstone and thin lake limestone. Stegosaurus and Apatosaurus were first described from these beds.',
  },
  {
    baseKm: 0.42,
    name: 'Dakota Group',
    lithology: 'sandstone, shale',
    ageName: 'Early Cretaceous',
    ageRangeMa: [100.5, 113],
    description:
      'Hard tan river and shoreline sandstone with ripple marks and dinosaur tracks. It caps the hogback at Dinosaur Ridge.',
  },
  {
    baseKm: 1.3,
    name: 'Benton Group',
    lithology: 'shale, limestone, bentonite',
    ageName: 'Late Cretaceous',
    ageRangeMa: [90, 99],
    description:
      'Dark marine shale with thin limestone and volcanic ash beds: the Graneros, Greenhorn and Carlile formations.',
    color: '#5f9e62',
  },
  {
    baseKm: 2.2,
    name: 'Niobrara Formation',
    lithology: 'chalky shale, limestone',
    ageName: 'Late Cretaceous',
    ageRangeMa: [82, 89],
    description:
      'Pale limestone under yellow-weathering chalky shale, with inoceramid clams and oysters.',
    color: '#cfe8c3',
  },
  {
    baseKm: 2.9,
    name: 'Pierre Shale',
    lithology: 'shale, siltstone',
    ageName: 'Late Cretaceous',
    ageRangeMa: [70, 82],
    description:
      'Thick olive-grey shale of the Western Interior Seaway, with swelling clay and concretions that hold ammonites.',
  },
  {
    baseKm: 5.3,
    name: 'Fox Hills Sandstone and Laramie Formation, undivided',
    lithology: 'sandstone, claystone, coal',
    ageName: 'Late Cretaceous',
    ageRangeMa: [68, 70],
    description:
      'Beach sandstone of the retreating sea, overlain by delta sandstone, clay and coal with palm and leaf impressions.',
    color: '#74b88a',
  },
  {
    baseKm: 6.6,
    name: 'Denver Formation',
    lithology: 'volcaniclastic sandstone, claystone, conglomerate',
    ageName: 'Late Cretaceous to Paleocene',
    ageRangeMa: [64, 68],
    description:
      'Brown river and mudflow deposits rich in andesite debris. The Cretaceous–Paleogene boundary lies within it.',
    color: '#fda75f',
  },
];

export const INTRUSION: SampleUnit = {
  name: 'Silver Plume Granite',
  lithology: 'granite',
  ageName: 'Mesoproterozoic',
  ageRangeMa: [1400, 1440],
  description:
    'Pinkish-grey biotite and muscovite granite with aligned feldspar crystals, in small stocks that cut the gneiss.',
};

export const ALLUVIUM: SampleUnit = {
  name: 'Piney Creek Alluvium',
  lithology: 'gravel, sand, silt',
  ageName: 'Holocene',
  ageRangeMa: [0, 0.004],
  description:
    'Loose gravel, sand and dark silt on the valley floors of Bear Creek and Clear Creek. Its cobbles come from every unit upstream.',
  color: '#f9f97f',
};
