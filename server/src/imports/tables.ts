/** What tells a sheet's row from others. It outlasts edits to the sale that the row became. */
export interface RowIdentity {
  /** A hash of the address, with its unit. */
  place: string;
  /** A hash of the title and description. */
  content: string;
  dates: string[];
}

export interface ImportsTables {
  importTokens: { userId: string; tokenHash: string; createdAt: Date };
  importedRows: RowIdentity & { saleId: string; userId: string };
}
