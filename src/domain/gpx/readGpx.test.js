import {
  createGpxDocument,
  createPointsXml,
  createTrackDocument,
  readGpxContent,
} from '../../../dev/testing/gpxDocuments';

const POINT = '<trkpt lat="47" lon="11"/>';

async function readPoint(content, attributes = 'lat="47" lon="11"') {
  const pointsXml = `<trkpt ${attributes}>${content}</trkpt>`;
  const {points} = await readGpxContent(createTrackDocument({pointsXml}));
  return points[0];
}

describe('names', () => {
  it.each([
    ['007', '007'],
    ['F&#252;ssen', 'Füssen'],
    ['F&#xFC;ssen', 'Füssen'],
    ['Max &amp; Mia &lt;3', 'Max & Mia <3'],
    ['Max & Mia', 'Max & Mia'],
    ['&amp;lt;', '&lt;'],
    ['<![CDATA[Up & <down> &amp;]]>', 'Up & <down> &amp;'],
    ['Day <![CDATA[one]]>', 'Day one'],
    ['\n  Two\n  lines ', 'Two lines'],
  ])('reads the name %j as %j', async (nameXml, expectedName) => {
    const {name} = await readGpxContent(createTrackDocument({nameXml}));

    expect(name).toBe(expectedName);
  });

  it('cuts a name of 200 characters to 60', async () => {
    const {name} = await readGpxContent(createTrackDocument({nameXml: '🛷'.repeat(200)}));

    expect(name).toBe('🛷'.repeat(60));
  });

  it.each([
    ['track', '<metadata><name>M</name></metadata><trk><name>T</name>', 'T'],
    ['metadata', '<metadata><name>M</name></metadata><trk><name> </name>', 'M'],
    ['GPX 1.0 root', '<name>R</name><trk>', 'R'],
    ['file', '<metadata><author><name>A</name></author></metadata><trk>', 'TOUR'],
  ])('takes the name from the %s', async (_, head, expectedName) => {
    const document = createGpxDocument(`${head}<trkseg>${POINT}</trkseg></trk>`);

    const {name} = await readGpxContent(document, {name: 'TOUR.GPX'});

    expect(name).toBe(expectedName);
  });
});

describe('encodings', () => {
  it.each([
    ['UTF-8 with a byte order mark', '\uFEFF', 'UTF-8', 'utf8'],
    ['UTF-16 with a byte order mark', '\uFEFF', 'UTF-16', 'utf16le'],
    ['ISO-8859-1', '', 'ISO-8859-1', 'latin1'],
    ['UTF-8 that declares UTF-16', '', 'UTF-16', 'utf8'],
    ['UTF-8 after blank lines', '\r\n ', 'UTF-8', 'utf8'],
  ])('decodes %s', async (_, prefix, encoding, bufferEncoding) => {
    const document = prefix + createTrackDocument({nameXml: 'Bergün', encoding});

    const {name} = await readGpxContent(Buffer.from(document, bufferEncoding));

    expect(name).toBe('Bergün');
  });

  it('decodes a character that lies across two chunks', async () => {
    const head = '<gpx><!----><trk><name>';
    const padding = ' '.repeat(64 * 1024 - head.length - 1);
    const document = `<gpx><!--${padding}--><trk><name>ü</name><trkseg>${POINT}</trkseg></trk></gpx>`;

    expect((await readGpxContent(document)).name).toBe('ü');
  });
});

describe('points', () => {
  it.each([
    ['2027-01-09T10:00:00Z', Date.UTC(2027, 0, 9, 10)],
    ['2027-01-09T10:00:00', Date.UTC(2027, 0, 9, 10)],
    ['2027-01-09 11:00:00+01:00', Date.UTC(2027, 0, 9, 10)],
    ['2027-01-09T08:30:00-0130', Date.UTC(2027, 0, 9, 10)],
    ['2027-01-09T10:00:00.1239999Z', Date.UTC(2027, 0, 9, 10, 0, 0, 123)],
    ['0000-01-01T00:00:00Z', null],
    ['1989-12-31T23:59:59Z', null],
    ['yesterday', null],
  ])('reads the time %s', async (text, expectedTimeMs) => {
    expect((await readPoint(`<time>${text}</time>`)).timeMs).toBe(expectedTimeMs);
  });

  it.each([
    ['<ele>1200.5</ele>', 1200.5],
    ['<ele> 0 </ele>', 0],
    ['<ele>1200,5</ele>', 1200.5],
    ['<ele><![CDATA[1200]]></ele>', 1200],
    ['<ele>&#49;200</ele>', 1200],
    ['&lt;ele&gt;5&lt;/ele&gt;', null],
    ['<time>2027-01-09T10:00:00Z</time><ele>1200</ele>', 1200],
    ['<!-- <ele>5</ele> --><ele>1200</ele>', 1200],
    ['<extensions><x:ele>5</x:ele></extensions>', null],
    ['<ele></ele>', null],
    ['<ele>NaN</ele>', null],
    ['<ele>-32768</ele>', null],
  ])('reads the altitude of %s', async (content, expectedAltM) => {
    expect((await readPoint(content)).altM).toBe(expectedAltM);
  });

  it('counts the points that have no valid position', async () => {
    const pointsXml = `${POINT}<trkpt lat="91" lon="11"/><trkpt lat="" lon=""/><trkpt/>`;

    const content = await readGpxContent(createTrackDocument({pointsXml}));

    expect(content).toMatchObject({points: [{lat: 47, lon: 11}], skippedPointCount: 3});
  });

  it.each([
    ['a comment', `<!-- ${createPointsXml(2000)} -->`],
    ['CDATA', `<extensions><![CDATA[${createPointsXml(2000)}]]></extensions>`],
  ])('ignores points inside %s', async (_, section) => {
    const pointsXml = POINT + section + POINT;

    expect((await readGpxContent(createTrackDocument({pointsXml}))).points).toHaveLength(2);
  });

  it.each([
    ['text', '<desc>', '</desc>'],
    ['CDATA', '<desc><![CDATA[', ']]></desc>'],
    ['comment', '<!--', '-->'],
  ])('reads the points around a %s of 1 MB', async (_, start, end) => {
    const pointsXml = POINT + start + 'x'.repeat(1_000_000) + end + POINT;

    expect((await readGpxContent(createTrackDocument({pointsXml}))).points).toHaveLength(2);
  });

  it('reads elements with a namespace prefix', async () => {
    const pointsXml = createPointsXml(1000, {content: '<ele>900</ele>'});
    const document = createTrackDocument({pointsXml}).replace(/<(\/?)(?=\w)/g, '<$1g:');

    const {points} = await readGpxContent(document);

    expect(points.filter(point => point.altM === 900)).toHaveLength(1000);
  });
});

describe('segments', () => {
  it('numbers the non-empty segments of all tracks across slices', async () => {
    const segment = `<trkseg>${createPointsXml(1500)}</trkseg>`;
    const document = createGpxDocument(
      `<trk>${segment}<trkseg/>${segment}</trk><trk>${segment}</trk>`,
    );

    const {points} = await readGpxContent(document);

    expect(points.map(point => point.segmentIndex)).toEqual(
      [0, 1, 2].flatMap(segmentIndex => Array(1500).fill(segmentIndex)),
    );
  });

  it('reads the route if there are no track points', async () => {
    const route = `<rte><name>Plan</name>${createPointsXml(1500, {tagName: 'rtept'})}</rte>`;

    const {name, points} = await readGpxContent(createGpxDocument(`${route}<trk/>`));

    expect([name, points.length, points[1499].segmentIndex]).toEqual(['Plan', 1500, 0]);
  });

  it('prefers track points to route points', async () => {
    const route = `<rte>${createPointsXml(5, {tagName: 'rtept'})}</rte>`;
    const document = createGpxDocument(`${route}<trk><trkseg>${POINT}</trkseg></trk>`);

    expect((await readGpxContent(document)).points).toHaveLength(1);
  });
});

describe('refusals', () => {
  const longDocument = createTrackDocument({pointsXml: createPointsXml(3000)});
  const createNestedXml = depth => '<a>'.repeat(depth) + '</a>'.repeat(depth);
  const nestInPoint = depth =>
    createTrackDocument({pointsXml: createPointsXml(1, {content: createNestedXml(depth)})});

  it.each([
    ['an empty file', ''],
    ['plain text', 'Milk, eggs, bread'],
    ['another kind of XML', '<kml><trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk></kml>'],
    ['waypoints only', createGpxDocument('<wpt lat="47" lon="11"/>')],
    ['a file cut off inside a tag', longDocument.slice(0, 60_010)],
    ['a file cut off between points', longDocument.slice(0, longDocument.lastIndexOf('<trkpt'))],
    ['a file without its last closing tag', longDocument.replace('</gpx>', '')],
    ['an unclosed element in the middle', longDocument.replace('<trkpt lat="47.015', '<a>$&')],
    ['a mismatched closing tag', longDocument.replace('</name>', '</desc>')],
    ['an unclosed comment', createTrackDocument({pointsXml: `${POINT}<!--`})],
    ['an entity declaration', longDocument.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]>$&')],
    ['1,000 nested elements in a point', nestInPoint(1000)],
    ['30,000 nested elements in a point', nestInPoint(30_000)],
    [
      '1,000 nested elements in a segment',
      createTrackDocument({pointsXml: POINT + createNestedXml(1000)}),
    ],
  ])('refuses %s', async (_, content) => {
    await expect(readGpxContent(content)).rejects.toMatchObject({reason: 'noTrack'});
  });

  it.each([
    ['a truncated altitude', '<trkpt lat="47" lon="11"><ele>12</time></trkpt>'],
    ['a misspelled opening tag', '<trkpx lat="47" lon="11"></trkpt>'],
    ['a repeated attribute', '<trkpt lat="47" lon="11" lat="4"></trkpt>'],
    ['an unquoted attribute', '<trkpt lat=47 lon="11"></trkpt>'],
    ['a mismatched segment end', '</trk><trkseg>'],
  ])('refuses %s in the middle of a long file', async (_, damagedXml) => {
    const pointsXml = createPointsXml(1500) + damagedXml + createPointsXml(1500);

    await expect(readGpxContent(createTrackDocument({pointsXml}))).rejects.toMatchObject({
      reason: 'noTrack',
    });
  });

  it.each([
    ['between two points', filler => POINT + filler + POINT],
    ['inside a point', filler => createPointsXml(2, {content: filler})],
    ['after the last point', filler => POINT + filler],
  ])('refuses 300 kB of other elements %s', async (_, createXml) => {
    const pointsXml = createXml('<a/>'.repeat(75_000));

    await expect(readGpxContent(createTrackDocument({pointsXml}))).rejects.toMatchObject({
      reason: 'tooMuchOtherData',
    });
  });
});

it('stops with the error that onProgress throws', async () => {
  const cancellation = new Error('cancelled');
  const onProgress = fraction => (fraction > 0.5 ? Promise.reject(cancellation) : undefined);
  const document = createTrackDocument({pointsXml: createPointsXml(3000)});

  await expect(readGpxContent(document, {onProgress})).rejects.toBe(cancellation);
});
