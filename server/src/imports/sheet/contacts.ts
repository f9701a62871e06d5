const EMAIL = /[^\s@,;()<>]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
// A seven-digit number counts only as a whole cell, because "500-1000 pieces" has its shape.
const PHONE =
  /(?<!\w|\d-)(?:\+?1[ .-]?)?(?:\(\d{3}\)[ -]?|\d{3}[ ./–-]?)\d{3}[ .–-]?\d{4}(?:x\d+)?(?!\w|-\d)|^\d{3}[.-]\d{4}$/g;

/** Removes e-mail addresses and US phone numbers. */
export const removeContacts = (cell: string): string =>
  (cell.includes('@') ? cell.replace(EMAIL, '') : cell).replace(PHONE, '').trim();
