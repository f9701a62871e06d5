import * as account from './account';
import * as importing from './importing';
import * as legal from './legal';
import * as listings from './listings';
import { sharedRoute } from './sharedRoute';
import * as site from './site';

/** What the website's pages say. A translation is another object of this shape. */
export const text = { ...site, ...account, ...listings, ...importing, ...legal, sharedRoute };
