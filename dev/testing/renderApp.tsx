import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform, TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';
import { App } from '../../src/App';
import { TAB_ROLE } from '../../src/components/accessibility';
import type { Logbook } from '../../src/models/logbook';
import type { DatePickerProps } from '../../src/services/nativeComponents';
import type { MemoryServices } from '../createMemoryServices';
import { createTestServices } from './createTestServices';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

// Enough to close a dialog, close the sheet below it, load the next screen and enable its ActionBar.
const UPDATE_CYCLE_COUNT = 4;
const UPDATE_CYCLE_MS = 300;

jest.useFakeTimers();

function FakeDatePicker({ date, onSelect }: DatePickerProps) {
  return <TextInput testID="date-picker" value={date} onChangeText={onSelect} />;
}

const nativeComponents = { DatePicker: FakeDatePicker, SafeAreaProvider };

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending queries and animations. */
export async function flushUpdates(): Promise<void> {
  for (let cycleIndex = 0; cycleIndex < UPDATE_CYCLE_COUNT; cycleIndex += 1) {
    await advanceTime(UPDATE_CYCLE_MS);
  }
}

export async function resizeWindow(size: { width: number; height: number }): Promise<void> {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
  await flushUpdates();
}

/** Mounts the whole app on `services`, in a phone-sized window. */
export async function launchApp(services: MemoryServices): Promise<void> {
  await resizeWindow(PHONE_SIZE);
  render(<App services={services} nativeComponents={nativeComponents} />);
  await flushUpdates();
}

/** Launches the app for a subscriber whose logbook contains `records`. */
export async function renderApp(records?: Partial<Logbook>): Promise<MemoryServices> {
  const services = await createTestServices(records);
  await launchApp(services);
  return services;
}

/** Simulates process termination and a new launch: only stored data remains. */
export async function restartApp(services: MemoryServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function enterForeground(): Promise<void> {
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressButtons(names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export function queryTab(name: string | RegExp) {
  return screen.queryByRole(TAB_ROLE, { name });
}

export function pressTab(name: string | RegExp): Promise<void> {
  return pressControl(TAB_ROLE, name);
}

/** Replaces the text of the field labeled `label`. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(
    screen.getAllByLabelText(label).findLast(element => element.type === 'TextInput'),
    text,
  );
  await flushUpdates();
}

export async function selectDate(fieldLabel: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}(,|$)`));
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  if (Platform.OS === 'ios') await pressButton('Use this date');
}

export async function performAccessibilityAction(
  element: ReactTestInstance,
  actionName: string,
): Promise<void> {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

export async function swipeDown(gestureTestId: string): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { translationY: 20 },
      { state: State.END, translationY: 200 },
    ]),
  );
  await flushUpdates();
}

/** Android sends Back to the topmost modal if there is one, and otherwise to BackHandler. */
export async function pressAndroidBack(): Promise<void> {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await flushUpdates();
}
