import type { SaleDay, StoredSale } from '@saturhaul/domain';
import type { JSONColumnType } from 'kysely';

interface SalesTable extends Omit<StoredSale, 'days' | 'photos'> {
  days: JSONColumnType<SaleDay[]>;
  photos: JSONColumnType<string[]>;
  searchText: string;
  addressKey: string | null;
  editedAt: Date | null;
}

/** The search index: a row for each day of each sale that has a pin and is not removed. */
interface SaleDaysTable {
  saleId: string;
  date: string;
  /** The point that free viewers see, which for a detected sale is rounded. */
  lat: number;
  lng: number;
  exactLat: number;
  exactLng: number;
}

export interface SalesTables {
  sales: SalesTable;
  saleDays: SaleDaysTable;
}
