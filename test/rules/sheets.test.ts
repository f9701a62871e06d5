import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysTo, saleDaysSchema } from '@saturhaul/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { readSheet, type SheetRow } from '../../server/src/imports/sheet/readSheet';
import { SheetProblem } from '../../server/src/imports/sheet/SheetProblem';
import { sheet } from '../support/sheets';

const FORM = { town: 'Chicago, IL', date: '2027-06-12', start: '08:15', end: '14:45' };
const USUAL = '06-12 08:15-14:45';
const SEEDED = { seed: 612, numRuns: 300 };

const read = (file: string | Uint8Array) => readSheet(Buffer.from(file), FORM);
const daysOf = ({ days }: SheetRow) =>
  days.map(({ date, start, end }) => `${date.slice(5)} ${start}-${end}`).join(', ');
const rowWith = async (cells: Record<string, string>) =>
  (await read(Papa.unparse([{ Address: '1 Elm St', ...cells }])))[0];

test('a list of streets under a title', async () => {
  const rows = await read(sheet('street-only.csv'));
  assert.deepEqual(
    rows.map(row => [row.line, row.address, row.description, daysOf(row), row.problem]),
    [
      [5, '2140 N Alder St, Chicago, IL', 'Crib, toys, women’s coats', USUAL, null],
      [6, '2152 N. Alder St., Chicago, IL', 'Unlisted', USUAL, null],
      [7, '2207 1/2 N Birchmont Ave (in the alley), Chicago, IL', '32" TV, tools', USUAL, null],
      [9, 'Palmer Square Park, Chicago, IL', 'Bake sale', USUAL, null],
    ],
  );
});

test("a sign-up form's responses", async () => {
  const rows = await read(sheet('form-responses.csv'));
  assert.deepEqual(
    rows.map(row => [row.address, row.description, daysOf(row)]),
    [
      ['3015 W Quince St, Chicago, IL', 'Records\nBikes', USUAL],
      ['3015 W Quince St Apt 2, Chicago, IL', 'Café table', USUAL],
      ['3101 w larch ave, Chicago, IL', '=1+1 puzzles', USUAL],
    ],
  );
  assert.doesNotMatch(JSON.stringify(rows), /@/);
});

test('estate sales with their own towns, and hours in the description', async () => {
  const rows = await read(sheet('estate-sales.csv'));
  assert.deepEqual(
    rows.map(row => [row.title, row.address, daysOf(row)]),
    [
      [
        'Mid-century house',
        '418 Juniper, Oak Park, IL 60302',
        '06-11 10:00-16:00, 06-12 10:00-15:00',
      ],
      [
        'Workshop clear-out',
        '77 Hazelton Rd, Cambridge, MA 02139',
        '06-11 09:00-14:00, 06-12 09:00-14:00, 06-13 09:00-14:00',
      ],
    ],
  );
});

test('rows with pins, semicolons and decimal commas', async () => {
  const rows = await read(sheet('with-pins.csv'));
  assert.deepEqual(
    rows.slice(0, 3).map(row => [row.lat, row.lng, daysOf(row), row.problem]),
    [
      [41.9251, -87.7042, '06-11 09:00-15:00, 06-12 09:00-15:00', null],
      [41.9264, -87.70425, '06-12 07:30-13:00', null],
      [41.927, -87.7043, USUAL, null],
    ],
  );
  assert.match(`${rows[3].line} ${rows[3].problem}`, /^5 .*6\/31\/2027.* date/);
});

test('a bare list parts the address from the goods', async () => {
  const rows = await read(
    'Spring sale\n\n12 Elm St, Apt 2, Oak Park, IL, toys, crib\nJo, 14 Elm St, china, a@example.org, (312) 555-0100\n16 Elm St, Evanston, IL 60201, tools; bikes',
  );
  assert.deepEqual(
    rows.map(row => [row.address, row.description]),
    [
      ['12 Elm St, Apt 2, Oak Park, IL', 'toys, crib'],
      ['14 Elm St, Chicago, IL', 'china'],
      ['16 Elm St, Evanston, IL 60201', 'tools; bikes'],
    ],
  );
});

test('an address is put together from its columns', async () => {
  const rows = await read(
    'House #,Street,Unit,Town,Zip Code,Type\n12.0,Elm St,2B,Oak Park,,Estate sale\n14,Elm St,,,60302,',
  );
  assert.deepEqual(
    rows.map(row => [row.address, row.kind]),
    [
      ['12 Elm St #2B, Oak Park, IL', 'estate'],
      ['14 Elm St, 60302', 'yard'],
    ],
  );
  assert.equal(
    (await read('Address\n12 Elm St, Oak Park, IL'))[0].address,
    '12 Elm St, Oak Park, IL',
  );
});

test('e-mail addresses and phone numbers are dropped under any header', async () => {
  const row = await rowWith({
    Name: 'jo@example.org',
    Details: 'Bikes 312-555-0100',
    Phone: '3125550101',
  });
  assert.deepEqual([row.title, row.description], ['Sale at 1 Elm St', 'Bikes']);
});

test('days and hours as people write them', async () => {
  const BOTH = '06-11 09:00-15:00, 06-12 09:00-15:00';
  const cases: [Record<string, string>, string][] = [
    [{ When: 'June 11-12, 9-3' }, BOTH],
    [{ When: 'Fri & Sat 9 a.m. to 3 p.m.' }, BOTH],
    [{ Dates: 'Fri 6/11 - Sat 6/12', Hours: '0900-1500' }, BOTH],
    [{ Dates: 'June 11 & 12, 2027', Start: '9', End: '3' }, BOTH],
    [{ Start: '2027-06-11 09:00', End: '2027-06-12 15:00' }, BOTH],
    [{ Friday: 'X', Saturday: 'yes', Sunday: 'no', Hours: '9a-3p' }, BOTH],
    [{ Friday: '9-3', Saturday: '' }, '06-11 09:00-15:00'],
    [{ When: '9-3 Fri, 8-noon Sat' }, '06-11 09:00-15:00, 06-12 08:00-12:00'],
    [{ When: '11 June 8-2' }, '06-11 08:00-14:00'],
    [{ When: 'Sat until 3' }, '06-12 08:15-15:00'],
    [{ Hours: '6-8pm' }, '06-12 18:00-20:00'],
    [{ Hours: '1-5' }, '06-12 13:00-17:00'],
    [{ Date: '46550', 'Rain date': '6/19' }, USUAL],
    [{ Items: 'Boots size 8, Fri 9-3' }, '06-11 09:00-15:00'],
    [{ Items: 'Lamps. Sunday only!' }, '06-13 08:15-14:45'],
    [{ Items: 'Sun hats, sizes 8-10, 1/2 off, 24-35mm lens, May 5 issue, SAT books' }, USUAL],
  ];
  for (const [cells, days] of cases) {
    assert.equal(daysOf(await rowWith(cells)), days, JSON.stringify(cells));
  }
});

test('a row that could be misread is refused with its cause', async () => {
  const cases: [Record<string, string>, RegExp][] = [
    [{ Date: '12/06/2027' }, /could be 2027-12-06 or 2027-06-12/],
    [{ Date: 'Friday 6/12' }, /doesn’t fall on “Friday”/],
    [{ Date: '6/12 - 6/11' }, /backward/],
    [{ Date: '6/1 - 7/30' }, /at most 14 days/],
    [{ Days: 'both' }, /“both”/],
    [{ Hours: '14:00-09:00' }, /don’t end after/],
    [{ Lat: '41.9', Lng: '' }, /not a point/],
    [{ Title: 'x'.repeat(81) }, /title.*80/],
    [{ Address: '', Items: 'Toys' }, /address is missing/],
  ];
  for (const [cells, cause] of cases) {
    assert.match((await rowWith(cells)).problem ?? '', cause);
  }
  assert.match(
    (await read('Address,Items\n1 Elm St, Oak Park, IL,toys'))[0].problem ?? '',
    /more cells/,
  );
});

test('a file that cannot be read is refused with its cause', async () => {
  const cases: [string | Uint8Array, RegExp][] = [
    ['', /no rows/],
    ['Address,Items\n', /no rows/],
    ['Name,Items\nJo,Toys', /No addresses/],
    ['Home address,Pickup address\n1 Elm St,2 Elm St', /“Home address” or “Pickup address”/],
    ['Address,Items\n1 Elm St,"toys\n2 Elm St,bikes', /Line 2 has a quotation mark/],
    [`Address\n${'1 Elm St\n'.repeat(5001)}`, /over 5,000 rows/],
    [Buffer.from('Address\n1 Caf\xe9 St', 'latin1'), /UTF-8/],
    [Buffer.from('Address\n1 Elm St', 'utf16le'), /UTF-8/],
    [zipSync({ 'word/document.xml': strToU8('<a/>') }), /not a readable .xlsx/],
  ];
  for (const [file, cause] of cases) {
    await assert.rejects(read(file), cause);
  }
  assert.equal((await read(`Address\n${'1 Elm St\n'.repeat(5000)}`)).length, 5000);
});

test("a workbook's dates, times and numbers read as they are shown", async () => {
  const moment = (iso: string, shown: string) => ({ value: new Date(iso), format: shown });
  const sales = [
    ['Address', 'City', 'State', 'ZIP', 'Date', 'Start time', 'End time'],
    [],
    [
      '77 Hazelton Rd',
      'Cambridge',
      'MA',
      2139,
      moment('2027-06-11', 'dd/mm/yyyy'),
      moment('1899-12-31T09:20Z', 'h:mm'),
      moment('1899-12-31T15:00Z', 'h:mm AM/PM'),
    ],
  ];
  const notes = { sheet: 'Notes', data: [['Rain or shine']] };
  const [row] = await read(
    await writeExcelFile([notes, { sheet: 'Sales', data: sales }]).toBuffer(),
  );
  assert.deepEqual(
    [row.line, row.address, daysOf(row)],
    [3, '77 Hazelton Rd, Cambridge, MA 02139', '06-11 09:20-15:00'],
  );

  const twoLists = writeExcelFile(['North', 'South'].map(name => ({ sheet: name, data: sales })));
  await assert.rejects(read(await twoLists.toBuffer()), /“North”, “South”/);
});

test('a small workbook that unpacks or spreads to something huge is refused', async () => {
  const parts = unzipSync(await writeExcelFile([['Address'], ['1 Elm St']]).toBuffer());
  const SHEET = 'xl/worksheets/sheet1.xml';
  await assert.rejects(
    read(zipSync({ ...parts, [SHEET]: new Uint8Array(45e6) }, { level: 1 })),
    /unpacks to over 40 MB/,
  );
  const farOff = Buffer.from(parts[SHEET])
    .toString()
    .replace('r="2"', 'r="1048576"')
    .replace('"A2"', '"XFD1048576"');
  await assert.rejects(read(zipSync({ ...parts, [SHEET]: strToU8(farOff) })), /too many cells/);
});

test('a sheet reads the same however it was saved', async () => {
  const saving = fc.record({
    name: fc.constantFrom('estate-sales.csv', 'form-responses.csv', 'with-pins.csv'),
    delimiter: fc.constantFrom(',', ';', '\t', ', '),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    above: fc.subarray([['Sale addresses'], ['Exported', '5/1/2027'], ['']]),
    reversed: fc.boolean(),
    capitals: fc.boolean(),
  });
  const withoutLines = (rows: SheetRow[]) => rows.map(row => ({ ...row, line: 0 }));
  await fc.assert(
    fc.asyncProperty(saving, async ({ name, above, reversed, capitals, quotes, ...style }) => {
      const [header, ...rows] = Papa.parse<string[]>(sheet(name).toString(), {
        skipEmptyLines: true,
      }).data;
      const table = [
        header.map(cell => (capitals ? cell.toUpperCase() : cell.toLowerCase())),
        [''],
        ...rows,
      ];
      const lines = [...above, ...table.map(cells => (reversed ? [...cells].reverse() : cells))];
      const saved = Papa.unparse(lines, { ...style, quotes: quotes || style.delimiter === ', ' });
      assert.deepEqual(withoutLines(await read(saved)), withoutLines(await read(sheet(name))));
    }),
    SEEDED,
  );
});

test('a day and its hours come back from any common spelling', async () => {
  const spelling = fc.record({
    offset: fc.integer({ min: -14, max: 14 }),
    opens: fc.integer({ min: 24, max: 60 }),
    lasts: fc.integer({ min: 1, max: 30 }),
    date: fc.constantFrom(
      'M/d/yyyy',
      'MM/dd/yy',
      'M/d',
      'yyyy-MM-dd',
      'yyyy/MM/dd',
      'MMM d, yyyy',
      'EEEE, MMMM do',
      'd MMM yyyy',
      'd-MMM-yy',
      'EEE M/d',
    ),
    time: fc.constantFrom('h:mma', 'h:mm aaa', 'h:mm aaaa', 'HH:mm', 'h:mm', 'h:mm:ss a'),
    dash: fc.constantFrom('-', ' – ', ' to ', ' until '),
    together: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(spelling, async ({ offset, opens, lasts, date, time, dash, together }) => {
      const day = addDaysTo(FORM.date, offset);
      const [start, end] = [opens, opens + lasts].map(
        quarters => new Date(2027, 0, 1, 0, quarters * 15),
      );
      const cells = {
        Date: format(parseISO(day), date),
        Hours: format(start, time) + dash + format(end, time),
      };
      const row = await rowWith(together ? { When: `${cells.Date} ${cells.Hours}` } : cells);
      assert.deepEqual(
        row.days,
        [{ date: day, start: format(start, 'HH:mm'), end: format(end, 'HH:mm') }],
        JSON.stringify(cells),
      );
    }),
    SEEDED,
  );
});

test('any jumble gives valid days or a problem, and never a crash', async () => {
  const piece = fc.constantFrom(
    ...'Fri|Sat|June|6/12|2/30|2027|12|9|0|99|am|pm|noon|-|to|&|only|:|.|/| | |"|,|\n|½|constructor'.split(
      '|',
    ),
  );
  const jumble = fc.array(piece, { maxLength: 12 }).map(pieces => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('When', 'Items', 'End', 'Friday', 'City', 'Lat'),
      jumble,
      async (header, cell) => {
        const rows = await read(`Address\t${header}\n1 Elm St\t${cell}`).catch(error => {
          assert.ok(error instanceof SheetProblem, error);
          return [];
        });
        assert.ok(rows.every(row => row.problem || saleDaysSchema.safeParse(row.days).success));
      },
    ),
    { ...SEEDED, numRuns: 2000 },
  );
});
