import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Topic } from '../domain/schemas';

export type TabRoutes = {
  Home: undefined;
  Insights: undefined;
  Awards: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  ChooseCharacter: undefined;
  SetReminders: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `sourceVowId` prefills the form from another vow. */
  CreateVow: { sourceVowId?: string; topic?: Topic } | undefined;
  EditVow: { vowId: string };
  VowDetail: { vowId: string };
  VowSummary: { vowId: string };
  Craving: { vowId: string } | undefined;
  Upgrade: { isAtVowLimit: boolean } | undefined;
  DayHistory: undefined;
  Journal: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` through this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
