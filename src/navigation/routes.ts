import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Gallery: undefined;
  Insights: undefined;
  Paints: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PourDetail: { pourId: string };
  /** Edits the draft in the store. */
  PourWizard: undefined;
  PourAgain: { pourId: string };
  /** Displays the mixing session in the store. */
  MixingGuide: undefined;
  Compare: { earlierPourId: string; laterPourId: string };
  SharePour: { pourId: string };
  PaintDetail: { paintId: string };
  Techniques: undefined;
  Tags: undefined;
  Backup: undefined;
  Restore: undefined;
  Paywall: undefined;
  Legal: { documentId: 'terms' | 'privacy' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
