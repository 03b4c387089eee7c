import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { uuid } from 'expo-modules-core';
import { setPlatform } from '../../../dev/testing/setPlatform';
import { NativeDatePicker } from './NativeDatePicker';
import { getDeviceLocale, nativeWakeLock } from './nativeDevice';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const onSelect = jest.fn();
const onDismiss = jest.fn();
const createPicker = props => (
  <NativeDatePicker
    label="Pour date"
    date="2027-01-09"
    onSelect={onSelect}
    onDismiss={onDismiss}
    {...props}
  />
);

afterEach(() => jest.restoreAllMocks());

describe('NativeDatePicker on iOS', () => {
  const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

  beforeEach(() => {
    setPlatform('ios');
  });

  it('renders an inline calendar at the local day', () => {
    render(createPicker());
    expect(getCalendarProps()).toMatchObject({ display: 'inline', value: new Date(2027, 0, 9) });
  });

  it('reports the local day of an evening selection', () => {
    render(createPicker());
    getCalendarProps().onValueChange({}, new Date(2027, 0, 5, 21));
    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('raises a maxDate that precedes minDate', () => {
    render(createPicker({ minDate: '2027-01-10', maxDate: '2027-01-09' }));
    expect(getCalendarProps().maximumDate).toEqual(new Date(2027, 0, 10));
  });
});

describe('NativeDatePicker on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
  let view;

  beforeEach(() => {
    setPlatform('android');
    DateTimePickerAndroid.dismiss.mockResolvedValue(true);
    view = render(createPicker());
  });

  afterEach(() => view.unmount());

  it('opens the dialog once across renders', () => {
    view.rerender(createPicker({ date: '2027-01-01', onSelect: jest.fn() }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the local day to the latest onSelect', () => {
    const latestOnSelect = jest.fn();
    view.rerender(createPicker({ onSelect: latestOnSelect }));
    getDialogOptions().onValueChange({}, new Date(2027, 0, 5, 21));
    expect(latestOnSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it.each(['onDismiss', 'onError'])('calls onDismiss after the dialog calls %s', callbackName => {
    getDialogOptions()[callbackName]();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    view.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  it('does not call onDismiss after unmount', () => {
    view.unmount();
    getDialogOptions().onDismiss();
    expect(onDismiss).not.toHaveBeenCalled();
  });
});

describe('getDeviceLocale', () => {
  it.each([
    [{ measurementSystem: 'us' }, { lengthUnit: 'in' }],
    [{ measurementSystem: 'uk' }, { lengthUnit: 'in' }],
    [{ measurementSystem: 'metric' }, { lengthUnit: 'cm' }],
    [{ measurementSystem: null }, { lengthUnit: 'cm' }],
    [{ decimalSeparator: ',' }, { decimalSeparator: ',' }],
    [{ decimalSeparator: null }, { decimalSeparator: '.' }],
    [{ currencyCode: 'EUR' }, { currencyCode: 'EUR' }],
    [{ currencyCode: 'DEM' }, { currencyCode: 'USD' }],
    [{ currencyCode: null }, { currencyCode: 'USD' }],
  ])('maps %j to %j', (deviceLocale, expectedLocale) => {
    getLocales.mockReturnValue([deviceLocale]);
    expect(getDeviceLocale()).toMatchObject(expectedLocale);
  });
});

describe('nativeWakeLock', () => {
  it('retains one lock when another is released', () => {
    const activeTags = new Set();
    jest.spyOn(uuid, 'v4').mockReturnValueOnce('first').mockReturnValueOnce('second');
    activateKeepAwakeAsync.mockImplementation(async tag => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag));

    const releaseFirstLock = nativeWakeLock.acquireLock();
    nativeWakeLock.acquireLock();
    releaseFirstLock();

    expect([...activeTags]).toEqual(['second']);
  });
});
