import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';
import { idSchema } from '@saturhaul/domain';

const SIGN_IN_LINK = /\/sign-in\?(?:.*&)?token=([\w-]+)/;
const SHARED_LINK = /\/([se])\/([\w-]+)\/?(?:[?#]|$)/;

/** Where a link to the website, or with the app's own scheme, leads in the app. */
export const actionForLink = (url: string): NavigationAction | null => {
  const signIn = SIGN_IN_LINK.exec(url);
  if (signIn) {
    return CommonActions.navigate('SignIn', { token: signIn[1] });
  }
  const [, kind, token] = SHARED_LINK.exec(url) ?? [];
  const id = idSchema.safeParse(token).data;
  if (kind === 's') {
    return id
      ? StackActions.push('SaleDetail', { saleId: id })
      : StackActions.push('SharedRoute', { token });
  }
  return id ? StackActions.push('EventDetail', { eventId: id }) : null;
};
