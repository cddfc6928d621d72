import { sheetApi } from '@seller-console/domain/sheets';
import type { Area } from '../../platform/area';
import { csvFile } from '../../platform/http/csv';
import { productSheet } from './exporting';
import { applySheet, previewSheet, readSheet } from './importing';

export const sheetsArea: Area = {
  routes(router) {
    router.read(sheetApi.export, async (scope, { reply }) => csvFile(reply, productSheet(scope)));
    router.handle(sheetApi.import, async (call) => {
      const sheet = await readSheet(
        call.files[0]?.bytes ?? Buffer.of(),
        call.body,
        call.scope.seller.currency,
      );
      return call.query.dryRun ? previewSheet(call.scope, sheet) : call.write((tx) => applySheet(tx, sheet));
    });
  },
};
