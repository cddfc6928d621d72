import { expect, test } from 'vitest';
import { readPastedShipments } from './pasted-shipments';

test('reads rows from a spreadsheet, a CSV file or the keyboard', () => {
  const pasted =
    'Order\tTracking number\r\n100001\t1Z 999\tUPS\r\n\n"PO 7","JD01"\n#100003  RR 123 GB\n100004;X1;';
  expect(readPastedShipments(pasted)).toMatchObject({
    shipments: [
      { order: '100001', trackingNo: '1Z 999', carrier: 'UPS' },
      { order: 'PO 7', trackingNo: 'JD01' },
      { order: '#100003', trackingNo: 'RR 123 GB' },
      { order: '100004', trackingNo: 'X1' },
    ],
    unreadable: [],
  });
});

test('names the lines that it cannot read rather than guessing', () => {
  expect(readPastedShipments('100001\n100002,,DHL\n100003,A,B,C\n100004 T').unreadable).toEqual([1, 2, 3]);
});
