import account from './account.json';
import common from './common.json';
import community from './community.json';
import events from './events.json';
import finding from './finding.json';
import hunts from './hunts.json';
import layers from './layers.json';
import premium from './premium.json';
import route from './route.json';
import selling from './selling.json';
import sharing from './sharing.json';
import unlisted from './unlisted.json';

export const en = {
  account,
  common,
  community,
  events,
  finding,
  hunts,
  layers,
  premium,
  route,
  selling,
  sharing,
  unlisted,
};
