export interface LegalText {
  title: string;
  sections: [heading: string, ...paragraphs: string[]][];
}

export const contact = { heading: 'Contact', intro: 'Send questions, requests and complaints to' };

export const terms: LegalText = {
  title: 'Terms of Use',
  sections: [
    [
      'The service',
      'Saturhaul shows second-hand sales that people list, add or notice, and helps you plan a route between them. By using the app or this website you accept these terms.',
      'We don’t run or check the sales, and are no party to what is bought or sold there. Details can be wrong. Miles and arrival times are estimates from straight lines, without traffic. An unlisted sale is a guess from where shoppers stopped, and no invitation onto anyone’s property. Don’t handle your phone while driving.',
    ],
    [
      'What you post',
      'You keep the rights to your text and photos, and let us store them and show them to the people you chose. Post only real sales, addresses that are advertised or yours to share, and photos that you may use.',
      'We don’t tolerate illegal, hateful, sexual, harassing or deceptive content, or spam. You can report a sale or a warning and block its author in the app. We review reports, and may remove content that breaks these terms.',
    ],
    [
      'Premium',
      'Browsing and listing are free, with ads. Premium is a yearly subscription that the app store bills at the price shown when you buy. It renews by itself unless you cancel in the store at least 24 hours before the year ends. Refunds are up to the store, and end Premium.',
      'A subscription belongs to one Saturhaul account at a time. Deleting the app or your account doesn’t cancel it.',
    ],
    [
      'Liability and changes',
      'The service comes as it is, without warranty. As far as the law allows, we aren’t liable for losses that come from using it or from visiting a sale. This page always holds the current terms, and you can leave at any time by deleting your account.',
    ],
    ['Credits', 'Postal code and town centers come from GeoNames (geonames.org), under CC BY 4.0.'],
  ],
};

export const privacy: LegalText = {
  title: 'Privacy Policy',
  sections: [
    [
      'In short',
      'You can browse without an account. We don’t sell your data, and use no advertising network or outside analytics.',
    ],
    [
      'Your account',
      'We keep your e-mail address, or your identifier at the sign-in provider you chose, and what you save: listings, photos, events, stars, notes, routes, viewed and visited sales, keywords, alerts, ratings, warnings, reports and blocks. For Premium we keep the store’s purchase identifier and its dates, never card details. We mail you sign-in links and the alerts you ask for.',
    ],
    [
      'What others see',
      'Anyone can see public sales and events, with their addresses and photos, as well as warnings and average ratings. An address you add is private unless you choose otherwise. Whoever has the link to a route you shared sees its public stops. Your e-mail address and notes are shown to nobody.',
      'The pin and the street photo of a public sale can be offered for later sales at that address, until you delete the sale. Location data is removed from photos, and e-mail addresses and phone numbers from imported spreadsheets.',
    ],
    [
      'Your location',
      'The app sends a position to search and to order your route, and we don’t keep it. We do keep the center of each alert, and the track of a hunt, which is recorded only while one is under way and shown only to you.',
      'Find Unlisted Sales is off until you turn it on. It then reports where and when you stopped for 3 to 20 minutes in the daytime. A stored report names no account, carries a device code that changes daily, and is deleted at the end of its day. Your frequent places are learned on the phone and never leave it.',
    ],
    [
      'Counts, cookies and logs',
      'Sellers see daily totals of views, stars and direction taps, never who made them. To skip repeats we briefly keep a scrambled code made from your account, or from your network address and browser. This website sets one cookie, to keep you signed in. Our logs hold no e-mail addresses or positions.',
    ],
    [
      'Other companies',
      'Apple or Google draws the map in the app, and so learns which area you look at. Directions open in the navigation app you choose. The app stores handle payment, and our mail provider delivers our e-mails.',
    ],
    [
      'Deleting your data',
      'Delete your account in the app’s Settings or under Account on this website. That removes your data and photos from the service at once. Copies in backups last until those are replaced.',
    ],
  ],
};
