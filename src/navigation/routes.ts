import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

/**
 * An iPhone presents the wizard as a page sheet, below the status bar and with the system's swipe gesture.
 * An iPad's page sheet does not reach the bottom of the window, which keyboard avoidance requires.
 */
export const IS_WIZARD_PAGE_SHEET = Platform.OS === 'ios' && !Platform.isPad;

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
