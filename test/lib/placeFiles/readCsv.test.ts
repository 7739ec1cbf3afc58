import { buildCsv, readEntries } from '../../support/placeFiles';

const CLEAN_CSV =
  'name,latitude,longitude,note\nCafé Aurora,60.166,24.942,"Buns, tea"\nPier,-33.5,-70.25,\n';

const EXPECTED_PLACES = [
  { name: 'Café Aurora', lat: 60.166, lon: 24.942, note: 'Buns, tea' },
  { name: 'Pier', lat: -33.5, lon: -70.25, note: '' },
];

it.each([
  ['no irregularity', CLEAN_CSV],
  [
    'semicolons and decimal commas',
    'name;latitude;longitude;note\nCafé Aurora;60,166;24,942;Buns, tea\nPier;-33,5;-70,25;',
  ],
  [
    'tabs and reordered columns',
    'X\tY\tNotes\tTitle\n24.942\t60.166\tBuns, tea\tCafé Aurora\n-70.25\t-33.5\t\tPier',
  ],
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['another header case', CLEAN_CSV.replace(/.*/, 'NAME, Latitude (deg), LONGITUDE ,Note')],
  ['a title row', `My places, January\n\n${CLEAN_CSV}`],
  ['a title row that is also a column name', `Location\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
  ['CRLF line breaks', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['a trailing delimiter', CLEAN_CSV.replace('tea"', 'tea",')],
  ['hemisphere letters', CLEAN_CSV.replace('-33.5,-70.25', "33°30'S,70.25 W")],
])('reads the same places from a file with %s', async (_description, text) => {
  expect(await readEntries(text)).toMatchObject(EXPECTED_PLACES);
});

it.each([
  ['URL', 'https://www.google.com/maps/search/48.1,11.5'],
  ['WKT', 'POINT (11.5 48.1)'],
  ['Coordinates', '48.1, 11.5'],
])('reads the position from a %s column', async (column, value) => {
  const entries = await readEntries(`Title,${column}\nPark,"${value}"`);

  expect(entries).toMatchObject([{ name: 'Park', lat: 48.1, lon: 11.5 }]);
});

it.each([
  ['Park,,', 'no_coordinates'],
  ['Park,0,0', 'no_coordinates'],
  ['Park,,11.5', 'invalid_coordinates'],
  ['Park,91,11.5', 'invalid_coordinates'],
  ['Park,about 48,11.5', 'invalid_coordinates'],
  ['Park,48,1,11,5', 'extra_columns'],
])('rejects the row %s as %s, with its row number', async (row, reason) => {
  expect(await readEntries(`name,lat,lon\n\n${row}`)).toEqual([
    { name: 'Park', reason, rowNumber: 3 },
  ]);
});

it.each([
  ['Total', '26.666,-45.308'],
  ['Summe:', '26.67,-45.31'],
])('rejects the totals row %s,%s with its row number', async (name, sums) => {
  expect(await readEntries(`${CLEAN_CSV}${name},${sums},`)).toMatchObject([
    ...EXPECTED_PLACES,
    { name, reason: 'totals_row', rowNumber: 4 },
  ]);
});

it.each([
  ['named Total', 'A,10,10\nB,15,15\nTotal,30,30'],
  ['named Total beside the only other place', 'A,30.001,30.001\nTotal,30,30'],
  ['whose coordinates equal the sums of the rows above', 'A,10,10\nB,20,20\nC,30,30'],
])('reads a place %s', async (_description, rows) => {
  const entries = await readEntries(`name,lat,lon\n${rows}`);

  expect(entries.at(-1)).toMatchObject({ lat: 30, lon: 30 });
});

it('keeps quoted multi-byte text whole across chunk boundaries', async () => {
  const note = `${'🚗'.repeat(40)}\n"北京", ${'é'.repeat(150)}`;
  const row = `48.1,11.5,"${note.replaceAll('"', '""')}"\n`;

  const entries = await readEntries(`lat,lon,note\n${row.repeat(1500)}`);

  expect(entries.map((entry) => entry.note)).toEqual(Array(1500).fill(note));
});

it('names the row of an unclosed quote after the first chunk', async () => {
  const text = `${buildCsv(6000)}\n"Park,48.1,11.5\nPier,48.2,11.6`;

  await expect(readEntries(text)).rejects.toMatchObject({
    code: 'unbalanced_quote',
    rowNumber: 6002,
  });
});

it('does not guess the column order of a file without a header', async () => {
  await expect(readEntries('11.5,48.1,Park')).rejects.toMatchObject({
    code: 'no_coordinate_columns',
  });
});
