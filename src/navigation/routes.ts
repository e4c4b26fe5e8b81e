import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Prefill } from '@stemlark/domain/builder/plan';
import type { ReviewFilter } from '@stemlark/domain/review';

export type TabParams = {
  Home: undefined;
  Sets: undefined;
  Tutor: undefined;
  Performance: undefined;
  Settings: undefined;
};

export type RootParams = {
  SignIn: undefined;
  Paywall: undefined;
  /** The list of sets, for a student whose plan has lapsed. */
  LockedSets: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Builder: Prefill | undefined;
  Player: { setId: string };
  Results: { setId: string };
  Review: {
    setId: string;
    filter?: ReviewFilter;
    questionId?: string;
  };
  TutorThread: { questionId?: string } | undefined;
};

export type RootScreenProps<Route extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Route
>;

export type TabScreenProps<Route extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Route>,
  RootScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends RootParams {}
  }
}
