import { inventoryApi, movementApi } from '@seller-console/domain/inventory';
import type { Area } from '../../platform/area';
import { adjustStock, countStock } from './adjusting';
import { auditStock } from './audit';
import { listMovements } from './movements';
import { countInventory, getPosition, listInventory } from './positions';

export const inventoryArea: Area = {
  routes(router) {
    router.read(inventoryApi.list, (scope, { query }) => listInventory(scope, query));
    router.read(inventoryApi.counts, (scope) => countInventory(scope));
    router.read(inventoryApi.get, (scope, { params }) => getPosition(scope, params.id));
    router.read(movementApi.list, (scope, { params, query }) => listMovements(scope, params.id, query));
    router.write(movementApi.create, (tx, { params, body }) => adjustStock(tx, params.id, body));
    router.write(movementApi.count, (tx, { params, body }) => countStock(tx, params.id, body));
  },
  audit: auditStock,
};
