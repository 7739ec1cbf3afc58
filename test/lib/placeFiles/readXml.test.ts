import { buildGpx, buildKml, KML_POINT, readEntries } from '../../support/placeFiles';

describe('KML', () => {
  it('reads the longitude first', async () => {
    const entries = await readEntries(buildKml(`<name>Park</name>${KML_POINT}`));

    expect(entries).toMatchObject([{ name: 'Park', lat: 48.1, lon: 11.5 }]);
  });

  it.each([
    [
      '<![CDATA[<b>Open</b> daily<br><br>Fish &amp; chips<style>b{}</style>]]>',
      'Open daily\nFish & chips',
    ],
    ['1 &lt; 2 &amp; &lt;gate&gt;', '1 < 2 & <gate>'],
  ])('converts the description %s to plain text', async (description, note) => {
    const entries = await readEntries(
      buildKml(`<description>${description}</description>${KML_POINT}`),
    );

    expect(entries).toMatchObject([{ note }]);
  });

  it('reads the type from Organic Maps data with an undeclared prefix', async () => {
    const data =
      '<ExtendedData><mwm:name>Other</mwm:name><mwm:icon>Hotel</mwm:icon></ExtendedData>';

    const entries = await readEntries(buildKml(`${data}<name>Inn</name>${KML_POINT}`));

    expect(entries).toMatchObject([{ name: 'Inn', type: 'hotel' }]);
  });

  it('reads named extended data', async () => {
    const data =
      '<ExtendedData><Data name="Address"><value>Main Street 1</value></Data></ExtendedData>';

    expect(await readEntries(buildKml(data + KML_POINT))).toMatchObject([
      { address: 'Main Street 1' },
    ]);
  });

  it('reads elements with a namespace prefix', async () => {
    const text = buildKml(`<name>Park</name>${KML_POINT}`).replace(/<(\/?)/g, '<$1kml:');

    expect(await readEntries(text)).toMatchObject([{ name: 'Park', lat: 48.1 }]);
  });

  it.each([
    ['<LineString><coordinates>11.5,48.1 11.6,48.2</coordinates></LineString>', 'not_a_point'],
    ['<Point><coordinates>11,5,48,1</coordinates></Point>', 'invalid_coordinates'],
    ['<address>Main Street 1</address>', 'no_coordinates'],
  ])('rejects %s as %s', async (content, reason) => {
    expect(await readEntries(buildKml(`<name>Walk</name>${content}`))).toEqual([
      { name: 'Walk', reason },
    ]);
  });
});

describe('GPX', () => {
  it('reads every field of a waypoint', async () => {
    const waypoint = `<wpt lat="48.1" lon="11.5"><time>2023-06-26T12:00:00Z</time><name>B&amp;B</name>
      <cmt>Gate 2</cmt><desc>Ring twice</desc><sym>Lodging</sym></wpt>`;

    expect(await readEntries(buildGpx(waypoint))).toEqual([
      {
        name: 'B&B',
        type: 'hotel',
        lat: 48.1,
        lon: 11.5,
        note: 'Gate 2\nRing twice',
        address: '',
        createdAtMs: Date.parse('2023-06-26T12:00:00Z'),
      },
    ]);
  });

  it('normalizes line breaks in a note', async () => {
    const entries = await readEntries(buildGpx('<wpt lat="1" lon="2"><desc>a\r\nb</desc></wpt>'));

    expect(entries).toMatchObject([{ note: 'a\nb' }]);
  });

  it('rejects a track as one entry', async () => {
    const track =
      '<trk><name>Run</name><trkseg><trkpt lat="1" lon="2"/><trkpt lat="1" lon="3"/></trkseg></trk>';

    expect(await readEntries(buildGpx(track))).toEqual([{ name: 'Run', reason: 'not_a_point' }]);
  });

  it('does not expand a declared entity', async () => {
    const text =
      '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx><wpt lat="1" lon="2"><name>&a;</name></wpt></gpx>';

    expect(await readEntries(text)).toMatchObject([{ name: '&a;' }]);
  });
});
