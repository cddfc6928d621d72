import { sheetApi, type ImportReport } from '@seller-console/domain/sheets';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { refuse, renderApp, serve } from '../../../test/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const report: ImportReport = {
  created: 0,
  updated: 1,
  unchanged: 2,
  rejected: [{ row: 5, message: 'This row has no SKU.' }],
  changes: [
    {
      row: 2,
      action: 'update',
      sku: 'MUG-1',
      name: 'Stone mug',
      fields: [{ field: 'unitPrice', from: '4.00', to: '4.50' }],
    },
  ],
  notices: [],
  repeatedCounts: 0,
  needsDecimalMark: false,
  layout: {
    headings: [
      { title: 'SKU', sample: 'MUG-1' },
      { title: 'Price', sample: '4.50' },
    ],
    columns: { sku: 0, unitPrice: 1 },
  },
};

async function chooseFile(size = 100): Promise<void> {
  const assets = [{ name: 'prices.csv', uri: 'file:///prices.csv', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await renderApp('/import');
  const choose = await screen.findByRole('button', { name: 'Choose a file' });
  await act(async () => fireEvent.press(choose));
}

test('a sheet is previewed by row and cause, and stored only when confirmed', async () => {
  const sent = serve(sheetApi.import, report);
  await chooseFile();
  await screen.findByText('This row has no SKU.');
  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Changed (1)' }));
  expect(screen.getByText('Unit price: $4.00 → $4.50')).toBeOnTheScreen();
  expect(sent.map(({ query }) => query.dryRun)).toEqual(['true']);

  fireEvent.press(screen.getByRole('button', { name: 'Import 1 product' }));
  await screen.findByText('0 created as drafts, 1 changed, 1 rejected.');
  expect(sent.map(({ query }) => query.dryRun)).toEqual(['true', 'false']);
});

test("a refused file shows the server's message", async () => {
  serve(sheetApi.import, refuse(400, { code: 'unreadable_sheet', message: 'This sheet is empty.' }));
  await chooseFile();
  await screen.findByText('This sheet is empty.');
  expect(screen.getByRole('button', { name: 'Another file' })).toBeEnabled();
});

test('a file over the limit is not sent', async () => {
  const sent = serve(sheetApi.import, report);
  await chooseFile(11 * 2 ** 20);
  await screen.findByText(/over 10 MB/);
  expect(sent).toEqual([]);
});
