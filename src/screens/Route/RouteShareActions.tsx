export const RouteShareActions = (_props: { date: string }): null => null;
