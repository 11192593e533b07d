import { fireEvent, screen } from '@testing-library/react-native';
import { buildGeoUnit, buildRing } from '../../support/geoUnits';
import { pressButton } from '../../support/renderApp';
import {
  flushQueries,
  getMapProps,
  getUnitSheet,
  listDrawnUnitIds,
  renderExplore,
  tapMap,
} from '../../support/renderExplore';

test('a tap highlights the unit and opens its sheet', async () => {
  await renderExplore();

  await tapMap(39.65, -105.15);

  expect(getMapProps().selectedUnitId).toBe('dakota-group');
  for (const text of [
    'Dakota Group',
    'Sandstone, mudstone',
    'Early Cretaceous',
    '113–100.5 Ma',
    'Floodplain mudstone with channel sandstone.',
    'Source: Example Survey 2020',
    'Regional context — not proof of specimen identity',
    /^Handlens supports investigation and learning only/,
  ]) {
    expect(getUnitSheet().getByText(text)).toBeOnTheScreen();
  }
});

test('the tapped point and the attribution stay above the sheet', async () => {
  await renderExplore();
  fireEvent(screen.getByTestId('explore-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });

  await tapMap(39.65, -105.15);
  fireEvent(screen.getByTestId('unit-sheet'), 'contentSizeChange', 390, 400);

  expect(getMapProps()).toMatchObject({
    cameraTarget: { center: { lat: 39.65, lon: -105.15 }, paddingBottom: 544 },
    bottomInset: 424,
  });
});

test.each([
  ['inside', -105.20099, 'Granite stock'],
  ['outside', -105.20101, 'Morrison Formation'],
])(
  'a tap just %s the edge of a small intrusion opens the unit at that point',
  async (_side, lon, expectedName) => {
    const intrusion = buildGeoUnit({
      name: 'Granite stock',
      rings: [buildRing(-105.201, 39.649, -105.199, 39.651)],
    });
    await renderExplore({ units: [buildGeoUnit(), intrusion] });

    await tapMap(39.65, lon);

    expect(getUnitSheet().getByRole('heading', { name: expectedName })).toBeOnTheScreen();
  },
);

test.each([
  ['missing', 'Tertiary(?)', null, null, 'This map gives no age in years.'],
  ['reversed', 'Upper Jurassic', 152, 145, '152–145 Ma'],
  ['very wide', 'Archean to Recent', 0, 4000, '4000–0 Ma'],
])(
  'a unit with a %s age is drawn, and opens with the wording of its source',
  async (_description, ageName, ageTop_Ma, ageBottom_Ma, expectedRange) => {
    await renderExplore({ units: [buildGeoUnit({ ageName, ageTop_Ma, ageBottom_Ma })] });

    await tapMap(39.67, -105.2);

    expect(listDrawnUnitIds()).toEqual(['morrison-formation']);
    expect(getUnitSheet().getByText(ageName)).toBeOnTheScreen();
    expect(getUnitSheet().getByText(expectedRange)).toBeOnTheScreen();
  },
);

test('a tap on another unit replaces the content of the open sheet', async () => {
  await renderExplore();
  await tapMap(39.65, -105.15);

  await tapMap(39.65, -105.2);

  expect(getUnitSheet().getByRole('heading')).toHaveTextContent('Morrison Formation');
});

test.each([
  ['the close button', () => pressButton('Close unit')],
  ['a tap outside every unit', () => tapMap(40, -105)],
])('%s clears the selection', async (_description, dismissSheet) => {
  await renderExplore();
  await tapMap(39.65, -105.15);

  await dismissSheet();

  expect(getMapProps().selectedUnitId).toBeNull();
  expect(getMapProps().cameraTarget).toEqual({ paddingBottom: 0 });
});

test('the list shows the youngest unit first', async () => {
  await renderExplore();

  await pressButton('List 2 units within 10 km');

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: / Ma$/ });
  expect(firstRow).toHaveAccessibleName('Dakota Group, Early Cretaceous · 113–100.5 Ma');
  expect(secondRow).toHaveAccessibleName('Morrison Formation, Late Jurassic · 152–145 Ma');
});

test('a unit chosen in the list is highlighted and brought into view', async () => {
  await renderExplore();
  await pressButton('List 2 units within 10 km');

  await pressButton(/^Dakota Group/);

  expect(getMapProps()).toMatchObject({
    selectedUnitId: 'dakota-group',
    cameraTarget: { center: { lat: expect.closeTo(39.67, 5), lon: -105.19 } },
  });
});

test('without a map view, the units are listed and open their sheet', async () => {
  await renderExplore({ configure: ({ services }) => (services.GeologyMap = null) });

  await pressButton(/^Dakota Group/);
  await flushQueries();

  expect(screen.queryByTestId('geology-map')).toBeNull();
  expect(getUnitSheet().getByText('113–100.5 Ma')).toBeOnTheScreen();
});
