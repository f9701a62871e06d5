import { sql } from 'kysely';
import type { Database } from '../db/tables';
import type { Address, Locality } from './address';
import { findPostcode, findTowns } from './gazetteer';
import { groupBy } from './groupBy';
import type { Street } from './street';
import type { AddressPoint } from './tables';

const QUALIFIERS = ['prefix', 'type', 'suffix'] as const;

const differ = (typed: string, known: string): boolean =>
  Boolean(typed && known && typed !== known);

export const hasLocality = ({ town, postcode }: Locality): boolean => Boolean(town || postcode);

/** The town or the postal code agrees, and nothing contradicts it. */
export const isSameLocality = (typed: Locality, known: Locality): boolean => {
  if (differ(typed.region, known.region) || differ(typed.postcode, known.postcode)) {
    return false;
  }
  // Beside a postal code, people also write the post office's town or a neighborhood.
  const isOtherTown = (): boolean =>
    typed.town !== findPostcode(typed.postcode)?.town &&
    findTowns(typed.town, known.region).length > 0;
  return (
    (typed.town !== '' && typed.town === known.town) ||
    (typed.postcode !== '' && typed.postcode === known.postcode && !isOtherTown())
  );
};

/** "Juniper" may be Juniper St or N Juniper Ave, unless a street is called just that. */
export const onStreet = <Known extends Street>(typed: Street, known: Known[]): Known[] => {
  const fitting = known.filter(street =>
    QUALIFIERS.every(part => !typed[part] || typed[part] === street[part]),
  );
  const exact = fitting.filter(street => QUALIFIERS.every(part => typed[part] === street[part]));
  return exact.length ? exact : fitting;
};

/** For each address, the houses that it could mean. Only a lone one places it. */
export const findHouses = async (
  db: Database,
  addresses: readonly Address[],
): Promise<AddressPoint[][]> => {
  const column = (part: keyof Address) =>
    sql`${addresses.map(address => address[part] || null)}::text[]`;
  const { rows } = await sql<AddressPoint & { position: string }>`
    select (typed.position - 1)::text as position, found.*
    from unnest(${column('town')}, ${column('postcode')}, ${column('name')}, ${column('number')})
      with ordinality as typed (town, postcode, name, number, position)
    cross join lateral (
      select * from address_points
      where (town, name, number) = (typed.town, typed.name, typed.number)
      union
      select * from address_points
      where (postcode, name, number) = (typed.postcode, typed.name, typed.number)
    ) as found
  `.execute(db);
  const byPosition = groupBy(rows, row => row.position);
  return addresses.map((address, position) =>
    onStreet(
      address,
      byPosition.get(String(position))?.filter(house => isSameLocality(address, house)) ?? [],
    ),
  );
};
