import { site } from './site';

/** All that the website says. A translation is another object of this shape. */
export const text = { site };
