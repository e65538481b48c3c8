import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { importGpx } from './importGpx';

const POINTS = '<trkpt lat="46.5" lon="11.5"/><trkpt lat="46.6" lon="11.6"/>';
const SEGMENT = `<trkseg>${POINTS}</trkseg>`;

const importBytes = (bytes, fileName = 'tour.gpx') => runToCompletion(importGpx(bytes, fileName));
const importBody = (body, fileName?) => importBytes(Buffer.from(`<gpx>${body}</gpx>`), fileName);
const createNamedTrack = (nameXml) => `<trk><name>${nameXml}</name>${SEGMENT}</trk>`;
const importPoint = (xml) =>
  importBody(`<trk><trkseg>${xml}${xml}</trkseg></trk>`).routes[0].track[0];
const importFields = (xml) => importPoint(`<trkpt lat="1" lon="2">${xml}</trkpt>`);
const importWaypoint = (xml) => importBody(`<wpt lat="1" lon="2">${xml}</wpt>`).waypoints[0];

describe('structure', () => {
  it('makes a route of each trk and each rte', () => {
    const rte = `<rte><name>B</name>${POINTS.replaceAll('trkpt', 'rtept')}</rte>`;
    const { routes } = importBody(createNamedTrack('A') + rte);
    expect(routes.map(({ name, track }) => `${name}:${track.length}`)).toEqual(['A:2', 'B:2']);
  });

  it('marks a break between segments, and none for an empty segment', () => {
    const { routes } = importBody(`<trk><trkseg/>${SEGMENT}<trkseg/>${SEGMENT}</trk>`);
    expect(routes[0].track.map((point) => 'isAfterBreak' in point)).toEqual([
      false,
      false,
      true,
      false,
    ]);
  });

  it('counts the point of a one-point track as skipped', () => {
    const content = importBody(`<trk><trkpt lat="1" lon="2"/></trk>${createNamedTrack('A')}`);
    expect(content).toMatchObject({ routes: [{ name: 'A' }], skipped: { pointCount: 1 } });
  });

  it('follows the shape of a Garmin route between its points', () => {
    const shape =
      '<x:rpt lat="1.001" lon="2"><x:Subclass>0</x:Subclass></x:rpt><x:rpt lat="1.002" lon="2"/>';
    const start = `<rtept lat="1" lon="2"><extensions><x:RoutePointExtension>${shape}</x:RoutePointExtension></extensions></rtept>`;
    const { routes } = importBody(`<rte>${start}<rtept lat="1.003" lon="2"/></rte>`);
    expect(routes[0].track.map(({ lat }) => lat)).toEqual([1, 1.001, 1.002, 1.003]);
  });

  it('counts the positions, elevations and times that it cannot read', () => {
    const faulty =
      '<trkpt lat="NaN" lon="2"/><trkpt lat="46.4" lon="11.4"><ele>high</ele><time>01/02/2024</time></trkpt>';
    const { routes, skipped } = importBody(`<trk><trkseg>${faulty}${POINTS}</trkseg></trk>`);
    expect(routes[0].track).toHaveLength(3);
    expect(skipped).toEqual({
      pointCount: 1,
      elevationCount: 1,
      timeCount: 1,
      noisyProfileCount: 0,
    });
  });

  it('finds the route of a moment by its time in an export of version 1.0', () => {
    const getTime = (day) => `<time>2024-07-0${day}T08:00:00Z</time>`;
    const getTrack = (day) => `<trk>${POINTS.replaceAll('/>', `>${getTime(day)}</trkpt>`)}</trk>`;
    const text = `<gpx creator="Forcella"><wpt lat="1" lon="2">${getTime(2)}</wpt>${getTrack(1)}${getTrack(2)}</gpx>`;
    const { routes } = importBytes(Buffer.from(text));
    expect(routes.map(({ moments }) => moments?.length)).toEqual([undefined, 1]);
  });

  it('ignores points in comments, CDATA and extensions', () => {
    const hidden = `<!-- ${POINTS} --><desc><![CDATA[${POINTS}]]></desc><extensions>${POINTS}</extensions>`;
    expect(importBody(`<trk>${hidden}${SEGMENT}</trk>`).routes[0].track).toHaveLength(2);
  });

  it('reads the same content wherever a slice ends', () => {
    const body =
      '<wpt lat="1" lon="2"><name>Hütte &amp; 🏔</name><desc><![CDATA[a]]b]]></desc></wpt><!-- c -->' +
      `<trk><trkseg><trkpt lat="3" lon="4"><ele>5</ele></trkpt>${POINTS}</trkseg></trk>`;
    const expected = importBody(body);
    for (let paddingLength = 16_150; paddingLength < 16_390; paddingLength++) {
      expect(importBody(' '.repeat(paddingLength) + body)).toEqual(expected);
    }
  });

  it('reports growing progress up to 1', () => {
    const text = `<gpx><trk><trkseg>${POINTS.repeat(2000)}</trkseg></trk></gpx>`;
    const fractions = [...importGpx(Buffer.from(text), 'a.gpx')];
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('points', () => {
  it.each([
    ['swapped attributes', '<trkpt lon="11.5" lat="46.5"><ele>812.5</ele></trkpt>'],
    ['single quotes', "<trkpt lat = '46.5'\nlon='11.5' ><ele> 812.5 </ele></trkpt >"],
    ['a prefix', '<g:trkpt lat="46.5" lon="11.5"><g:ele>812.5</g:ele></g:trkpt>'],
    ['decimal commas', '<trkpt lat="46,5" lon="11,5"><ele>812,500</ele></trkpt>'],
    ['exponents', '<trkpt lat="4.65E1" lon="+11.50"><ele>8.125e2</ele></trkpt>'],
    ['a late ele', '<trkpt lat="46.5" lon="11.5"><hdop>3</hdop><ele>812.5</ele></trkpt>'],
    [
      'an ele in its extensions',
      '<trkpt lat="46.5" lon="11.5"><ele>812.5</ele><extensions><a:b><ele>1</ele></a:b></extensions></trkpt>',
    ],
  ])('reads a point with %s', (_, xml) => {
    expect(importPoint(xml)).toEqual({ lat: 46.5, lon: 11.5, ele: 812.5 });
  });

  it('reads any combination of fields alike on the fast path and with the XML parser', () => {
    const fields = fc.shuffledSubarray([
      '<ele>7</ele>',
      '<time>2024-05-01T08:00:00Z</time>',
      '<sat>9</sat>',
      '\r\n  ',
      '<extensions><x:a><x:hr>99</x:hr></x:a><speed>1</speed></extensions>',
    ]);
    const property = fc.property(fields, (xmls) => {
      expect(importFields(xmls.join(''))).toEqual(importFields(`<!---->${xmls.join('')}`));
    });
    fc.assert(property, { seed: 1 });
  });

  it.each(['<ele/>', '<ele> </ele>', '<ele>NaN</ele>', '<ele>-32768</ele>', '<ele>1e25</ele>'])(
    'treats %s as an unknown elevation',
    (xml) => expect(importFields(xml)).toEqual({ lat: 1, lon: 2 }),
  );

  it.each([
    ['1000 m', 1000],
    ['1000ft', 304.8],
    ["1'234.5", 1234.5],
    ['1,234.5 m', 1234.5],
    ['1.234,5', 1234.5],
  ])('reads the elevation %s', (text, expected) => {
    expect(importFields(`<ele>${text}</ele>`).ele).toBe(expected);
  });

  it.each([
    '2024-05-01T08:00:00Z',
    '2024-05-01T08:00:00',
    '2024-5-1T8:00:00Z',
    '20240501T080000Z',
    '20240501T100000+0200',
    '2024/05/01 10:00 GMT+2',
    '1714550400',
    '2024-05-01 08:00:00',
    '2024-05-01T10:00:00+02:00',
    '2024-05-01T06:30:00-0130',
    ' 2024-05-01T08:00:00.000400Z ',
  ])('reads the time %s', (time) => {
    expect(importFields(`<time>${time}</time>`).timestampMs).toBe(Date.UTC(2024, 4, 1, 8));
  });

  it.each(['01/02/2024', '2024-13-45T00:00:00Z', '0001-01-01T00:00:00Z'])(
    'treats %s as an unknown time',
    (time) => expect(importFields(`<time>${time}</time>`)).toEqual({ lat: 1, lon: 2 }),
  );
});

describe('names', () => {
  it.each([
    ['007', '007'],
    ['A &amp; B &lt;3 &#252; &#x1F3D4;', 'A & B <3 ü 🏔'],
    ['Rock & Ice', 'Rock & Ice'],
    ['<![CDATA[A &amp; <b>B</b>]]> C', 'A & B C'],
    ['H&uuml;tte &amp;amp; Caff&amp;egrave;', 'Hütte & Caffè'],
    ['&lt;Start&gt; A &lt;-&gt; B', '<Start> A <-> B'],
    ['🏔'.repeat(81), '🏔'.repeat(80)],
  ])('reads the name %s', (xml, expected) => {
    expect(importBody(createNamedTrack(xml)).routes[0].name).toBe(expected);
  });

  it("falls back to the metadata's name, not the author's", () => {
    const metadata = '<metadata><author><name>Eva</name></author><name>Day 1</name></metadata>';
    expect(importBody(metadata + createNamedTrack(' ')).routes[0].name).toBe('Day 1');
  });

  it('numbers several unnamed routes after the file', () => {
    const { routes } = importBody(createNamedTrack('').repeat(2), 'Alps.GPX');
    expect(routes.map(({ name }) => name)).toEqual(['Alps 1', 'Alps 2']);
  });
});

describe('waypoints', () => {
  it('joins the description and a different comment into the note', () => {
    expect(importWaypoint('<cmt>Closed</cmt><desc>Hut</desc>').note).toBe('Hut\nClosed');
  });

  it('turns an HTML description into lines of text', () => {
    const html =
      '<style>p{}</style><p class="a">Open <a href="?a&b">daily</a></p> <p>20&euro;<br/>Cash</p>';
    expect(importWaypoint(`<desc><![CDATA[${html}]]></desc>`).note).toBe('Open daily\n20€\nCash');
  });

  it.each([
    '<section>Open</section><figure><figcaption><mark>Cash</mark></figcaption></figure>',
    '<p class=MsoNormal>Open<o:p></o:p></p><p class=MsoNormal>Cash<o:p></o:p></p>',
  ])('removes the tags of HTML5 and of Word from %s', (html) => {
    expect(importWaypoint(`<desc><![CDATA[${html}]]></desc>`).note).toBe('Open\nCash');
  });

  it.each(['Open<br>Cash', 'Open<br/>Cash', 'Open<br></br>Cash', '<p>Open</p><p>Cash</p>'])(
    'keeps the lines of the unescaped HTML %s apart',
    (html) => expect(importWaypoint(`<desc>${html}</desc>`).note).toBe('Open\nCash'),
  );

  it('cuts a note of megabytes to 10,000 characters', () => {
    expect(importWaypoint(`<desc>${'&amp;'.repeat(1e6)}</desc>`).note).toBe('&'.repeat(10_000));
  });

  it.each([
    ['<sym>Parking Area</sym>', 'parking'],
    ['<type>Overlook</type><sym>Flag</sym>', 'viewpoint'],
    ['<sym>Waterfall</sym>', 'other'],
  ])('gives %s the category %s', (xml, expected) => {
    expect(importWaypoint(xml).category).toBe(expected);
  });
});

describe('activities', () => {
  it.each([
    ['MOUNTAIN_BIKING', 'mountainBiking'],
    ['Backcountry skiing', 'skiTouring'],
    ['trail_running', 'running'],
    ['Rennrad', 'roadCycling'],
    ['Rundweg', undefined],
    ['9', undefined],
  ])('maps the type %s to %s', (type, expected) => {
    const { routes } = importBody(`<trk><type>${type}</type>${SEGMENT}</trk>`);
    expect(routes[0].activity).toBe(expected);
  });
});

describe('encodings', () => {
  const document = `<gpx>${createNamedTrack('Grünsee')}</gpx>`;
  const declareEncoding = (encoding) =>
    `<?xml version="1.0" encoding="${encoding}"?>\r\n${document}`;

  it.each([
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${document}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${declareEncoding('UTF-8')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${document}`, 'utf16le').swap16()],
    ['declared Latin-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['leading blank lines and trailing NULs', Buffer.from(`\n\n${declareEncoding('UTF-8')}\0\0`)],
  ])('reads %s', (_, bytes) => {
    expect(importBytes(bytes).routes[0].name).toBe('Grünsee');
  });
});
