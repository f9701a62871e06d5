import { hashToken } from '../auth/secrets';
import type { Address } from '../geocoding/address';
import { houseKey } from '../geocoding/addressKey';
import { findPostcode } from '../geocoding/gazetteer';
import { groupBy } from '../geocoding/groupBy';
import { wordsOf } from '../geocoding/words';
import type { SheetSale } from './sheet/readSheet';
import { untitledSale } from './sheet/text';
import type { RowIdentity } from './tables';

export const identityOf = (sale: SheetSale, address: Address): RowIdentity => {
  const house = houseKey(address);
  const town = address.town || findPostcode(address.postcode)?.town;
  const title = sale.title === untitledSale(sale.address) ? '' : sale.title;
  return {
    place: hashToken((house ? [house, address.unit, town] : wordsOf(sale.address)).join()),
    content: hashToken(wordsOf(`${title} ${sale.description}`).join()),
    dates: sale.days.map(({ date }) => date),
  };
};

const samePlace = ({ place, dates }: RowIdentity): string[] => dates.map(date => date + place);
const sameSale = (row: RowIdentity): string[] => samePlace(row).map(key => key + row.content);

/** Maps each row that says nothing new to the one it repeats. Two households at one address differ. */
export const findRepeats = <Row extends RowIdentity>(rows: Row[]): Map<Row, Row> => {
  const firsts = new Map<string, Row>();
  const repeats = new Map<Row, Row>();
  for (const row of rows) {
    const keys = sameSale(row);
    const first = firsts.get(keys[0]);
    if (first && keys.every(key => firsts.has(key))) {
      repeats.set(row, first);
    } else {
      keys.forEach(key => firsts.set(key, row));
    }
  }
  return repeats;
};

/** Each earlier import accounts for one row at its place and date: its equal, or else a reworded one. */
export const findImported = <Row extends RowIdentity>(
  rows: Row[],
  earlier: RowIdentity[],
): Set<Row> => {
  const unclaimed = new Set(earlier);
  const imported = new Set<Row>();
  for (const keysOf of [sameSale, samePlace]) {
    const entries = [...unclaimed].flatMap(old => keysOf(old).map(key => ({ key, old })));
    const pools = groupBy(entries, ({ key }) => key);
    const claim = (key: string): boolean => {
      const pool = pools.get(key) ?? [];
      const claimed = pool.findLastIndex(({ old }) => unclaimed.delete(old));
      pool.splice(Math.max(0, claimed));
      return claimed >= 0;
    };
    for (const row of rows) {
      if (!imported.has(row) && keysOf(row).some(claim)) {
        imported.add(row);
      }
    }
  }
  return imported;
};
