import { addDaysTo, signPage } from '@saturhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fitText, LINE_HEIGHT } from '../../domain/src/selling/fitText';

fc.configureGlobal({ seed: 20270612, numRuns: 200 });

const createDay = (offset: number, end = '14:00') => ({
  date: addDaysTo('2027-06-11', offset),
  start: '08:00',
  end,
});

const renderSign = (fields = {}) =>
  signPage({
    sale: { title: 'Tools', address: '12 Elm St, Chicago, IL', days: [createDay(0)], ...fields },
    qrPicture: 'data:image/png;base64,',
    words: {
      headline: 'Garage sale',
      invitation: 'Scan',
      moreDays: 'More days',
      formatDate: date => date.slice(5),
      formatHours: ({ start, end }) => `${start}-${end}`,
    },
  });

const extractLines = (markup: string) =>
  [...markup.matchAll(/<text[^>]*>(.*?)<\/text>/g)].map(match => match[1]);

const extractScheduleLines = (markup: string) => {
  const lines = extractLines(markup);
  return lines.slice(lines.indexOf('SALE') + 1, lines.indexOf('12 Elm St'));
};

describe('signPage', () => {
  it('sets the headline at least 1.5 inches high and the street at least 0.9', () => {
    const [headlineInches, , streetInches] = [...renderSign().matchAll(/font-size="(.*?)"/g)].map(
      match => Number(match[1]) / 100,
    );
    assert.ok(headlineInches >= 1.5, `headlineInches is ${headlineInches}`);
    assert.ok(streetInches >= 0.9, `streetInches is ${streetInches}`);
  });

  it('merges consecutive days with equal hours into a range', () => {
    const markup = renderSign({ days: [createDay(0), createDay(1), createDay(2)] });
    assert.deepEqual(extractScheduleLines(markup), ['06-11 – 06-13', '08:00-14:00']);
  });

  it('prints days with different hours on separate lines', () => {
    const markup = renderSign({ days: [createDay(0), createDay(1, '12:00')] });
    assert.deepEqual(extractScheduleLines(markup), ['06-11 · 08:00-14:00', '06-12 · 08:00-12:00']);
  });

  it('truncates a schedule of more than three lines', () => {
    const markup = renderSign({ days: [0, 2, 4, 6].map(offset => createDay(offset)) });
    const expected = ['06-11 · 08:00-14:00', '06-13 · 08:00-14:00', 'More days'];
    assert.deepEqual(extractScheduleLines(markup), expected);
  });

  it('escapes markup in the title and address', () => {
    const markup = renderSign({ title: '<script>', address: '<img src=x>, </svg><b>' });
    assert.doesNotMatch(markup, /<script|<img|<b>/);
    assert.ok(extractLines(markup).includes('&lt;script&gt;'));
  });
});

describe('fitText', () => {
  const box = { width: 390, height: 100, largestSize: 28 };
  const paragraphs = fc.oneof(
    fc.lorem({ maxCount: 30 }),
    fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
  );
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');

  it('preserves every character in order', () => {
    fc.assert(
      fc.property(paragraphs, paragraph => {
        const { lines } = fitText([paragraph], box);
        assert.equal(removeWhitespace(lines.join('')), removeWhitespace(paragraph));
      }),
    );
  });

  it("stays within the box's height", () => {
    fc.assert(
      fc.property(paragraphs, paragraph => {
        const { lines, size } = fitText([paragraph], box);
        assert.ok(lines.length * size * LINE_HEIGHT <= box.height);
      }),
    );
  });

  it('uses the largest size for short text', () => {
    assert.deepEqual(fitText(['Tools'], box), { size: 28, lines: ['Tools'] });
  });
});
