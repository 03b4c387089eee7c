import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { MixingGuideScreen } from '../screens/mixingGuide/MixingGuideScreen';
import { PaintDetailScreen } from '../screens/paintDetail/PaintDetailScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PourAgainScreen } from '../screens/pourAgain/PourAgainScreen';
import { PourDetailScreen } from '../screens/pourDetail/PourDetailScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SharePourScreen } from '../screens/sharePour/SharePourScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { TechniquesScreen } from '../screens/techniques/TechniquesScreen';
import { PourWizardScreen } from '../screens/wizard/PourWizardScreen';
import { selectDraftStatus } from '../store/draftSlice';
import { selectHasAccess } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import { selectIsMixingGuideOpen } from '../store/mixingSlice';
import type { RootState } from '../store/store';
import { useEntitlementRefresh } from '../store/useEntitlementRefresh';
import { MOTION_DURATION_MS } from '../theme/layout';
import { getNavigationTheme, useAppTheme } from '../theme/theme';
import { IS_WIZARD_PAGE_SHEET, type RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', animationDuration: MOTION_DURATION_MS } as const;

/** The paywall never replaces an open draft or mixing guide. */
function selectIsLogbookVisible(state: RootState): boolean {
  return selectHasAccess(state) || selectDraftStatus(state) === 'open' || selectIsMixingGuideOpen(state);
}

export function RootNavigator() {
  const theme = useAppTheme();
  const isLogbookVisible = useAppSelector(selectIsLogbookVisible);
  useEntitlementRefresh();

  return (
    <NavigationContainer theme={getNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isLogbookVisible ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PourDetail" component={PourDetailScreen} />
            <Stack.Screen
              name="PourWizard"
              component={PourWizardScreen}
              options={{
                ...SLIDE_UP_OPTIONS,
                presentation: IS_WIZARD_PAGE_SHEET ? 'modal' : 'fullScreenModal',
              }}
            />
            <Stack.Screen name="PourAgain" component={PourAgainScreen} options={SLIDE_UP_OPTIONS} />
            <Stack.Screen name="MixingGuide" component={MixingGuideScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="SharePour" component={SharePourScreen} options={SLIDE_UP_OPTIONS} />
            <Stack.Screen name="PaintDetail" component={PaintDetailScreen} />
            <Stack.Screen name="Techniques" component={TechniquesScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
          </>
        ) : (
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        )}
        {/* navigationKey removes these routes when the screens below them are replaced. */}
        <Stack.Group navigationKey={isLogbookVisible ? 'logbook' : 'paywall'}>
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
