import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { buildPaintLine, buildPhoto, buildSale } from '../../../dev/testing/builders';
import { openDetail } from '../../../dev/testing/openDetail';
import { flushUpdates, pressButton } from '../../../dev/testing/renderApp';

it('omits the sale, notes and line notes from the image', async () => {
  const recipe = { lines: [buildPaintLine({ notes: 'Private' })], mixes: [] };
  const sale = buildSale({ buyerName: 'Private', buyerContact: 'Private', priceMinor: 98700 });
  await openDetail({ recipe, sale, notes: 'Private' });

  await pressButton('Share');

  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Private|987|Sold/);
});

it('omits the recipe when its switch is off', async () => {
  await openDetail();
  await pressButton('Share');
  expect(screen.getByTestId('share-card')).toHaveTextContent(/Cobalt Teal/);

  fireEvent(screen.getByRole('switch', { name: 'Include the recipe' }), 'valueChange', false);

  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Cobalt Teal/);
});

it('enables sharing only after the photo is displayed', async () => {
  await openDetail({ photos: [buildPhoto()] });
  await pressButton('Share');
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();

  fireEvent(screen.getByTestId('share-card').findByType(Image), 'display');
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

it('anchors the share sheet at the button', async () => {
  const shareFile = jest.spyOn((await openDetail()).sharing, 'shareFile');
  await pressButton('Share');
  View.prototype.measureInWindow.mockImplementationOnce(onMeasure => onMeasure(20, 700, 350, 52));

  await pressButton('Share image');

  const anchor = { x: 20, y: 700, width: 350, height: 52 };
  expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/), 'image/jpeg', anchor);
});

it('reports a share failure once', async () => {
  const { sharing, crashReporter } = await openDetail();
  const error = new Error('Injected share failure');
  jest.spyOn(sharing, 'shareFile').mockRejectedValue(error);
  const reportError = jest.spyOn(crashReporter, 'reportError');
  await pressButton('Share');

  await pressButton('Share image');

  expect(reportError.mock.calls).toEqual([[error]]);
});

it('displays a message when the share sheet fails', async () => {
  const { sharing } = await openDetail();
  jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('Injected share failure'));
  await pressButton('Share');

  await pressButton('Share image');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t share the image/);
});
