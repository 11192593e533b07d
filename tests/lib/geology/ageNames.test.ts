import { estimateSpan } from '@/src/lib/geology/ages';
import { MAJOR_INTERVALS, STAGES } from '@/src/lib/geology/timeScale';

function estimateNamedSpan(ageName: string) {
  return estimateSpan({ ageName, ageTop_Ma: null, ageBottom_Ma: null });
}

test('every name of the chart has its own span', () => {
  const intervals = [...MAJOR_INTERVALS, ...STAGES];

  const spans = intervals.map(({ name, color }) => ({ name, color, ...estimateNamedSpan(name) }));

  expect(spans).toHaveLength(179);
  expect(spans).toEqual(intervals);
});

test.each([
  ['Campanian', 83.6, 72.2],
  ['Tertiary', 66, 2.58],
  ['Namurian', 330.3, 315.2],
  ['Upper Permian', 259.857, 251.902],
  ['Lower Cambrian', 538.8, 506.5],
  ['LOWER  PALAEOZOIC', 538.8, 419.62],
  ['Viséan', 346.7, 330.3],
  ['mid-Jurassic', 174.7, 161.5],
  ['late Campanian', 83.6, 72.2],
  ['late Early Cretaceous', 143.1, 100.5],
  ['Late(?) Triassic', 237, 201.4],
  ['Permo-Triassic', 298.9, 201.4],
  ['Permotriassic', 298.9, 201.4],
  ['Plio-Pleistocene', 5.333, 0.0117],
  ['Cambro–Ordovician', 538.8, 443.1],
  ['Meso-Cenozoic', 251.902, 0],
  ['Neo-Proterozoic', 1000, 538.8],
  ['Palaeo- to Mesoproterozoic', 2500, 1000],
  ['Early to Middle Jurassic', 201.4, 161.5],
  ['Early-Middle Jurassic', 201.4, 161.5],
  ['Upper and Middle Devonian', 393.47, 358.86],
  ['Late Devonian - Mississippian', 382.31, 323.4],
  ['Jurassic-Early Cretaceous', 201.4, 100.5],
  ['Holocene and late to middle Pleistocene', 0.774, 0],
  ['Lower Permian (Wolfcampian)', 298.9, 274.4],
  ['Mid-Neoproterozoic', 1000, 538.8],
  ['Middle and Late Neoproterozoic', 1000, 538.8],
  ['Early to Middle Neoproterozoic', 1000, 538.8],
  ['Middle to Late Paleoproterozoic', 2500, 1600],
  ['Early to Late Neoarchean', 2800, 2500],
  ['early to middle Meso- to Neoproterozoic', 1600, 538.8],
  ['late Paleo- to early Mesoproterozoic', 2500, 1000],
  ['Early to Middle Proterozoic', 2500, 1000],
  ['middle to late Early Cretaceous', 143.1, 100.5],
  ['late Early to early Late Cretaceous', 143.1, 66],
  ['late Early to Middle Jurassic', 201.4, 161.5],
  ['Cretaceous (Late)', 100.5, 66],
  ['Rotliegend', 303.7, 254.14],
  ['Buntsandstein', 251.902, 241.464],
  ['Llandeilo', 469.4, 452.8],
  ['Caradocian', 458.2, 445.2],
  ['Ashgillian', 452.8, 443.1],
  ['Cincinnatian', 452.8, 443.1],
  ['Rhaeto-Liassic', 205.7, 174.7],
  ['Archean to Recent', 4031, 0],
  ['Cretaceous and (or) Jurassic, undivided', 201.4, 66],
])('"%s" spans %d to %d Ma', (ageName, bottomMa, topMa) => {
  expect(estimateNamedSpan(ageName)).toEqual({ topMa, bottomMa });
});

test.each([
  'Pré-Cambriano',
  'Jurassique supérieur',
  'pre-Jurassic',
  'post-Triassic',
  'Infracambrian',
  'Eocambrian',
  'Paleo-Eocene',
  'Devonian or older',
  'not Cretaceous',
  '< Miocene',
  'middle and late early Miocene',
  'Early to middle Late Cretaceous',
  'Early Cretaceous (late)',
  'Sinian to Ordovician',
  'Devonian, Lower to Permian',
  '先 Cambrian',
  'Late',
  '',
])('"%s" has no span', (ageName) => {
  expect(estimateNamedSpan(ageName)).toBeNull();
});
