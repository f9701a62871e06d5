export const sharedRoute = {
  tag: 'Shared route',
  formatTitle: (date: string): string => `Route for ${date}`,
  formatSummary: (stopCount: number, miles: string): string =>
    stopCount === 1 ? '1 stop' : `${stopCount} stops · about ${miles} mi`,
  formatDirectionsLabel: (title: string): string => `Directions to ${title}`,
  drawing: 'The route’s shape, with a number for each stop',
  copyHint: 'In the app, you can copy these stops to your own route.',
  closed: 'Not open this day',
  ended: 'All of these sales have ended.',
  empty: 'No stops to show',
  emptyHint: 'They may be private, or not released yet. Try the link again later.',
};
