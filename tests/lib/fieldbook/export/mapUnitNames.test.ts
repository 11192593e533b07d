import { createUnitRedactor } from '@/src/lib/fieldbook/export/mapUnitNames';

test.each([
  ['Dakota Group', 'Typical of the Dakota.', 'Typical of the [map unit].'],
  ['Dakota Group', 'Like Dakota sandstone', 'Like [map unit] sandstone'],
  ['Dakota Group', 'The Dakota group', 'The [map unit]'],
  ['Dakota Group', 'The Dakota Formation’s base', 'The [map unit]’s base'],
  ['Silver Plume Granite', 'Granite of the Silver Plume', 'Granite of the [map unit]'],
  ['Upper Cretaceous Mancos Shale', 'Cretaceous, as the Mancos', 'Cretaceous, as the [map unit]'],
  ['Banff Formation, lower unit; Bourgeau facies', 'Banff, Bourgeau', '[map unit], [map unit]'],
  ['Perdrix and Mount Hawk formations', 'Mount Hawk shale', '[map unit] shale'],
  ['Front Range gneiss (Idaho Springs Formation)', 'Idaho Springs', '[map unit]'],
  ['ST BEES SANDSTONE MEMBER', 'St Bees sandstone', '[map unit] sandstone'],
  ['Chalk Group', 'Chalk of the Chalk Group', 'Chalk of the [map unit]'],
  ['Wettersteinkalk', 'The Wettersteinkalk', 'The [map unit]'],
  ['Écrins Complex', 'The Écrins', 'The [map unit]'],
])('with the unit "%s", "%s" becomes "%s"', (unitName, text, expectedText) => {
  expect(createUnitRedactor([unitName])(text)).toBe(expectedText);
});

test.each([
  ['Granite', 'Granite is mapped here.'],
  ['Quaternary alluvium', 'Quaternary alluvium is mapped here. Alluvium is loose.'],
  ['Glacial Deposits', 'Glacial deposits are unsorted.'],
  ['Paleozoic intrusive breccia diatreme', 'Paleozoic rocks'],
  ['Banded iron formation', 'Banded iron formation is heavy.'],
  ['Pierre Shale', 'Shale splits into sheets.'],
  ['Fountain Formation', 'Spatter from a lava fountain'],
  ['Elk Formation', 'Elkhorn coral'],
  ['McKay Group, upper part, Unit A', 'A grain'],
])('with the unit "%s", "%s" is unchanged', (unitName, text) => {
  expect(createUnitRedactor([unitName])(text)).toBe(text);
});
