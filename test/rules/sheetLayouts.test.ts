import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { readSheet } from '../../server/src/imports/sheet/readSheet';

const DEFAULTS = { town: 'Chicago, IL', date: '2027-06-12', start: '08:00', end: '14:00' };
const ADDRESS = '12 Elm St, Chicago, IL';

const parseRows = (file: string | Uint8Array) => readSheet(Buffer.from(file), DEFAULTS);

const parseOnlyRow = async (file: string | Uint8Array) => {
  const rows = await parseRows(file);
  assert.equal(rows.length, 1);
  return rows[0];
};

const createDay = (dayOfJune: number, start = DEFAULTS.start, end = DEFAULTS.end) => ({
  date: `2027-06-${dayOfJune}`,
  start,
  end,
});

describe('address', () => {
  const cases = {
    'a number column before the street': ['#,Street\n12,Elm St', ADDRESS],
    'house numbers under "Address"': ['Address,Street\n12,Elm St', ADDRESS],
    'a row number before a full address': ['#,Street\n1,12 Elm St', ADDRESS],
    'a question that mentions the address': [
      'Your address,May we list your address on the sale map?\n12 Elm St,Yes',
      ADDRESS,
    ],
    'numbered address lines': ['Address1,Address2\n12 Elm St,2B', '12 Elm St #2B, Chicago, IL'],
    'parts with alternative names': [
      'Street Address,Street Address Line 2,City,State / Province,Postal / Zip Code\n12 Elm St,Apt 2,Hammond,IN,46320',
      '12 Elm St Apt 2, Hammond, IN 46320',
    ],
    'parts named in parentheses': [
      'Address (Street Address),Address (City),Address (State / Province),Address (ZIP / Postal Code),Address (Country)\n12 Elm St,Hammond,IN,46320,USA',
      '12 Elm St, Hammond, IN 46320',
    ],
    'a town in the address and a state column': [
      'Address,State\n"12 Elm St, Springfield",MO',
      '12 Elm St, Springfield, MO',
    ],
    'a ZIP code exported as a formula': ['Address,Zip\n12 Elm St,="02139"', '12 Elm St, 02139'],
    'a Markdown table': ['| Address | Items |\n|---|---|\n| 12 Elm St | toys |', ADDRESS],
    'a title directly above a list': ['Logan Square Garage Sale\n12 Elm St', ADDRESS],
    'a dash after the house number': ['123 - 4th St', '123 - 4th St, Chicago, IL'],
    'a town that the gazetteer lacks': ['12 Elm St, Smallburg, IL', '12 Elm St, Smallburg, IL'],
  };
  for (const [layout, [file, expected]] of Object.entries(cases)) {
    test(layout, async () => assert.equal((await parseOnlyRow(file)).address, expected));
  }

  test('a first row without a house number is kept', async () => {
    const [row] = await parseRows('Palmer Square bake sale\n12 Elm St');
    assert.equal(row.address, 'Palmer Square bake sale, Chicago, IL');
  });

  test('a pasted list parses alike with any marker and separator', async () => {
    for (const marker of ['', '1. ', '1) ', '#1 ', '• ', '- ', '* ']) {
      for (const separator of [' - ', ' – ', ': ', ', ', '\t']) {
        const row = await parseOnlyRow(`${marker}12 Elm St, Oak Park${separator}toys - like new`);
        assert.deepEqual(
          [row.address, row.description],
          ['12 Elm St, Oak Park', 'toys - like new'],
        );
      }
    }
  });
});

describe('description', () => {
  const cases = {
    'notes, without an items column': ['Address,Notes\n12 Elm St,Toys', 'Toys'],
    'notes beside an items column': ['Address,Items,Notes\n12 Elm St,Toys,Owes $5', 'Toys'],
    'a pasted cell that starts with a quotation': [
      'Address\tItems\n12 Elm St\t"Frozen" toys',
      '"Frozen" toys',
    ],
    'a pasted cell with a line break': ['Address\tItems\n12 Elm St\t"a\n""b"" c"', 'a\n"b" c'],
  };
  for (const [layout, [file, expected]] of Object.entries(cases)) {
    test(layout, async () => assert.equal((await parseOnlyRow(file)).description, expected));
  }
});

describe('pin', () => {
  const cases = {
    'one coordinates column': 'Address,Lat/Long\n12 Elm St,"41.92, -87.70"',
    'hemisphere letters': 'Address,Lat,Long\n12 Elm St,41.92° N,87.70° W',
  };
  for (const [layout, file] of Object.entries(cases)) {
    test(layout, async () => {
      const { lat, lng } = await parseOnlyRow(file);
      assert.deepEqual({ lat, lng }, { lat: 41.92, lng: -87.7 });
    });
  }
});

describe('schedule', () => {
  const parseScheduleRow = (headers: string, cells: string) =>
    parseOnlyRow(`Address;${headers}\n12 Elm St;${cells}`);

  const accepted = [
    ['Start time;Completion time', '6/9/27 9:14:02;6/9/27 9:15:30', [createDay(12)]],
    ['Entry Date', '2027-06-09 09:14:02', [createDay(12)]],
    ['Is this your first time?', 'Yes', [createDay(12)]],
    ['Selling on Friday?;Selling on Saturday?', 'Yes;No', [createDay(11)]],
    ['Friday Start;Friday End', '9am;3pm', [createDay(11, '09:00', '15:00')]],
    ['When', '11-12 June', [createDay(11), createDay(12)]],
    ['When', '9-12 June 11', [createDay(11, '09:00', '12:00')]],
    ['When', 'Jun-11', [createDay(11)]],
    ['When', '6/11/2027 12:00 AM', [createDay(11)]],
    ['Hours', '9-3 CDT, rain or shine', [createDay(12, '09:00', '15:00')]],
  ] as const;
  for (const [headers, cells, expected] of accepted) {
    test(`parses "${cells}" under "${headers}"`, async () =>
      assert.deepEqual((await parseScheduleRow(headers, cells)).days, expected));
  }

  const rejected = [
    ['Date', '6-11', /“6-11” is not a real date/],
    ['Hours', '2-Aug', /“2-Aug” is a date, not hours/],
    ['Friday', '2027-09-03', /is a date, not hours/],
    ['Date', '5/1/2027 9:14:02', /2027-05-01 is weeks before 2027-06-12/],
    ['Days;Hours', `${'Fri '.repeat(120)};${'9-3 '.repeat(120)}`, /can’t be read as dates/],
  ] as const;
  for (const [headers, cells, expected] of rejected) {
    test(`rejects "${cells.slice(0, 20)}" under "${headers}"`, async () =>
      assert.match((await parseScheduleRow(headers, cells)).problem ?? '', expected));
  }
});

describe('personal data', () => {
  test("a respondent's name does not become the title", async () => {
    const row = await parseOnlyRow('Name,Email,Address\nJo Doe,jo@example.org,12 Elm St');
    assert.equal(row.title, 'Sale at 12 Elm St');
  });

  test('no text column passes on an e-mail address or a phone number', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('Title', 'Items', 'Notes', 'Unit', 'City', 'State', 'Zip', 'House #'),
        fc.constantFrom('', 'Call ', 'Call-', '+1 '),
        fc.constantFrom(
          'jo@example.org',
          '3125550100',
          '312-555-0100x12',
          '(312) 555-0100',
          '312.555.0100',
          '312/555-0100',
          '312–555–0100',
        ),
        async (header, prefix, contact) => {
          const row = await parseOnlyRow(`Address,${header}\n12 Elm St,${prefix}${contact}`);
          assert.doesNotMatch(JSON.stringify(row), /@|555/);
        },
      ),
      { seed: 612, numRuns: 300 },
    ));
});

describe('limits', () => {
  const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

  /** A workbook with one sale in row 2, whose description is shared string 3. */
  const createWorkbook = async (extraRowsXml: string, description = 'Toys') => {
    const table = [
      ['Address', 'Items'],
      ['12 Elm St', description],
    ];
    const entries = unzipSync(await writeExcelFile(table).toBuffer());
    const xml = strFromU8(entries[WORKSHEET_PATH]).replace('</sheetData>', `${extraRowsXml}$&`);
    return zipSync({ ...entries, [WORKSHEET_PATH]: strToU8(xml) });
  };

  const createRowsXml = (rowCount: number) =>
    Array.from({ length: rowCount }, (_, index) => index + 3)
      .map(row => `<row r="${row}"><c r="B${row}" t="s"><v>3</v></c></row>`)
      .join('');

  test('empty formatted cells at the end of a worksheet are ignored', async () => {
    const lastRowXml = '<row r="1048576" ht="12.8"><c r="XFD1048576" s="0"/></row>';
    assert.equal((await parseOnlyRow(await createWorkbook(lastRowXml))).address, ADDRESS);
  });

  test('a worksheet with too many rows is rejected', async () =>
    assert.rejects(parseRows(await createWorkbook(createRowsXml(20_000))), /over 5,000 rows/));

  test('a long shared string that many cells repeat is rejected', async () => {
    const workbook = await createWorkbook(createRowsXml(200), 'x'.repeat(30_000));
    await assert.rejects(parseRows(workbook), /over 5 MB of text/);
  });

  test('a worksheet that the workbook lists 90 times is read once', async () => {
    // 90 copies of the description would exceed the 5 MB text limit.
    const entries = unzipSync(await createWorkbook(createRowsXml(2), 'x'.repeat(30_000)));
    const xml = strFromU8(entries['xl/workbook.xml']).replace(/<sheet\b[^>]*>/, sheetXml =>
      Array.from({ length: 90 }, (_, index) => sheetXml.replace('name="', `$&${index}`)).join(''),
    );
    const rows = await parseRows(zipSync({ ...entries, 'xl/workbook.xml': strToU8(xml) }));
    assert.equal(rows.filter(row => row.address === ADDRESS).length, 1);
  });

  test('an overlong line is rejected by its number', () =>
    assert.rejects(parseRows(`Address\n${'x'.repeat(50_001)}`), /Line 2 has over 50,000/));
});
