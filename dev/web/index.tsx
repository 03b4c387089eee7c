import '@expo/metro-runtime';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { App } from '../../src/App';
import mediumFont from '../../src/assets/fonts/DMSans-Medium.ttf';
import regularFont from '../../src/assets/fonts/DMSans-Regular.ttf';
import semiBoldFont from '../../src/assets/fonts/DMSans-SemiBold.ttf';
import titleFont from '../../src/assets/fonts/Fraunces-SemiBold.ttf';
import { fontFamilies } from '../../src/theme/typography';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserServices } from './createBrowserServices';
import { recordPreviewOverhead } from './previewOverhead';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider';

const nativeComponents = { DatePicker: BrowserDatePicker, SafeAreaProvider: PreviewSafeAreaProvider };

const FONTS = {
  [fontFamilies.title]: titleFont,
  [fontFamilies.regular]: regularFont,
  [fontFamilies.medium]: mediumFont,
  [fontFamilies.semiBold]: semiBoldFont,
  MaterialDesignIcons: iconFont,
};

async function startPreview() {
  const [services] = await Promise.all([createBrowserServices(), loadAsync(FONTS)]);
  // Covers the bundle, the fonts, the database file and the sample photos, from the start of navigation.
  recordPreviewOverhead(0);
  // Browser tests and the console inject faults through this global.
  Object.assign(window, { previewServices: services });
  registerRootComponent(() => <App services={services} nativeComponents={nativeComponents} />);
}

void startPreview();
