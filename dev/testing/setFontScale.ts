import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Changes the system font size of the running app. launchApp resets it. */
export async function setFontScale(fontScale: number): Promise<void> {
  const metrics = { ...Dimensions.get('window'), fontScale };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}
