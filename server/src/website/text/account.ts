export const signIn = {
  title: 'Sign in',
  intro: 'We’ll e-mail you a link and a code. If you’re new, that also makes your account.',
  email: 'E-mail address',
  send: 'Send the link',
  sentTitle: 'Check your e-mail',
  sent: (email: string): string => `Open the link we sent to ${email}, or type its code here.`,
  code: 'Code',
  again: 'Send a new link',
  linkTitle: 'Finish signing in',
  linkHint: 'Choose where to sign in. The link works once.',
  continueHere: 'Continue on the website',
};

export const account = {
  title: 'Account',
  signedInAs: (email: string): string => `Signed in as ${email}`,
  signOut: 'Sign out',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteHint:
    'Your listings, photos, events, routes, notes and history go with it, and can’t be brought back. A subscription keeps renewing until you cancel it in the store; you can restore it on another account.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
};
