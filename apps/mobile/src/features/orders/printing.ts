import { countryName, sum } from '@seller-console/domain';
import type { OrderDetail, PickList } from '@seller-console/domain/orders';
import { t } from 'i18next';
import type { Formats } from '@/lib/formats';
import { html, printablePage, type Html } from '@/lib/html';

function goodsTable(goods: { sku: string; name: string; qty: number }[], format: Formats): Html {
  const rows = goods.map(
    ({ sku, name, qty }) =>
      html`<tr>
        <td>☐</td>
        <td>${sku}</td>
        <td>${name}</td>
        <td class="number">${format.number(qty)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <td></td>
        <th>${t('orders.print.sku')}</th>
        <th>${t('orders.print.product')}</th>
        <th class="number">${t('orders.print.qty')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
      <tr>
        <th colspan="3">${t('orders.print.total')}</th>
        <th class="number">${format.number(sum(goods.map((item) => item.qty)))}</th>
      </tr>
    </tbody>
  </table>`;
}

function paragraph(label: string, lines: (string | null)[]): Html {
  return html`<p><b>${label}</b><br />${lines.filter(Boolean).join('\n')}</p>`;
}

export function packingSlip(order: OrderDetail, businessName: string, format: Formats): string {
  const title = t('orders.print.slipTitle', { number: order.number });
  return printablePage(
    title,
    html`<h1>${title}</h1>
      ${paragraph(t('orders.print.from'), [businessName])}
      ${paragraph(t('orders.print.to'), [order.buyerCompany, order.address, countryName(order.buyerCountry)])}
      ${paragraph(t('orders.detail.ref'), [order.ref, format.date(order.placedAt)])}
      ${order.trackingNo !== null && paragraph(t('orders.ship.trackingNo'), [order.carrier, order.trackingNo])}
      ${goodsTable(order.lines, format)}`,
  );
}

export function pickListPage(list: PickList, format: Formats): string {
  const title = t('orders.print.pickList');
  const numbers = list.orderNumbers.map((number) => t('orders.number', { number })).join(', ');
  return printablePage(
    title,
    html`<h1>${title}</h1>
      ${paragraph(t('orders.print.orders'), [numbers, format.dateTime(new Date().toISOString())])}
      ${goodsTable(list.items, format)}`,
  );
}
