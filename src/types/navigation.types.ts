import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NewSale } from '@saturhaul/domain';

export type TabParams = {
  /** With `saleId`, the map moves to that sale and opens its card. */
  Map: { saleId?: string } | undefined;
  Route: { date?: string } | undefined;
  Events: undefined;
  You: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `date` is the route that the sale was opened from, which its star then belongs to. */
  SaleDetail: { saleId: string; date?: string };
  Keywords: undefined;
  Driving: { date: string };
  SharedRoute: { token: string };
  Hunts: undefined;
  /** With `saleId`, the form edits that sale. With `eventId`, a new sale joins that event. */
  SaleForm: { source: NewSale['source']; saleId?: string; eventId?: string };
  MyListings: undefined;
  Analytics: { saleId: string };
  NeedsPin: undefined;
  ImportToken: undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string } | undefined;
  Settings: undefined;
  BlockedPeople: undefined;
  /** `token` comes from the mail's link. */
  SignIn: { token?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
