import type { SaleKind, Visibility } from '@saturhaul/domain';

export const site = {
  locale: 'en-US',
  name: 'Saturhaul',
  summary: 'Find yard sales near you, plan the shortest route, and list your own sale for free.',
  pageTitle: (title: string): string => `${title} · Saturhaul`,
  mainMenu: 'Main',
  aboutMenu: 'About',
  signIn: 'Sign in',
  listings: 'My listings',
  account: 'Account',
  import: 'Import',
  terms: 'Terms',
  privacy: 'Privacy',
  openApp: 'Open in the app',
  appStore: 'Get it for iPhone',
  playStore: 'Get it for Android',
  home: 'Go to the start page',
  notFound: 'Nothing here',
  failed: 'That didn’t work',
  otherSite: 'This form came from another website. Open the page here and send it again.',
  signedOut: 'You’re signed out',
  signedOutHint: 'Sign in in a new tab, then reload this page to send your form again.',
  kinds: {
    yard: 'Yard sale',
    garage: 'Garage sale',
    estate: 'Estate sale',
    rummage: 'Rummage sale',
    tag: 'Tag sale',
    moving: 'Moving sale',
    community: 'Community sale',
  } satisfies Record<SaleKind, string>,
};

export const fields = {
  date: 'Date',
  start: 'Opens',
  end: 'Closes',
  event: 'Community event (optional)',
  eventHint: 'Paste the event’s link.',
  visibility: 'Who can see it',
  visibilities: {
    private: 'Only me',
    public: 'Everyone, at once',
    release10am: 'Everyone, from 10 am on sale day',
  } satisfies Record<Visibility, string>,
};

export const landing = {
  title: 'Every yard\u00a0sale, one\u00a0route',
  list: 'List a sale for free',
  accountDeleted: 'Your account and its data are deleted.',
  features: {
    pin: [
      'One map',
      'Yard, garage, estate, rummage, tag and moving sales, with photos and hours. Search for “crib” and those that have one change color.',
    ],
    route: [
      'The shortest route',
      'Star the sales you like in the app. It puts them in order and hands each stop to your navigation app.',
    ],
    tag: [
      'Free listings',
      'Show up to 16 photos, print a sign with a QR code, or import a whole neighborhood’s spreadsheet.',
    ],
  },
};

export const shared = {
  brokenLink: 'This link is incomplete. Ask for it again.',
  ended: 'This sale has ended.',
  eventEnded: 'This event has ended.',
  onlyYou: 'Only you can see this page for now.',
  approximate: 'Shoppers noticed a sale near here. Its location is rounded.',
  photo: (number: number, title: string): string => `Photo ${number} of ${title}`,
  lockedPhotos: (count: number): string => `${count} more with Premium in the app`,
  rating: (average: string, count: number): string =>
    `${average} of 5 · ${count} ${count === 1 ? 'rating' : 'ratings'}`,
  directions: 'Directions',
  edit: 'Edit',
  event: 'Community event',
  eventMap: 'The event’s outline, with a dot for each sale',
  join: 'Add your sale',
  sales: (count: number): string => `${count} ${count === 1 ? 'sale' : 'sales'}`,
  noSales: 'No sale has joined yet. Yours can be the first.',
  moreSales: 'The list stops here. The app’s map has the rest.',
  photos: 'Photos',
};
