import { catalogueApi, categoryApi, productApi } from '@seller-console/domain/products';
import type { Area } from '../../platform/area';
import { inSnapshot } from '../../platform/database/transaction';
import { listCatalogue } from './catalogue';
import { ensureCategory, listCategories } from './categories';
import { createProduct, updateProduct } from './editing';
import { countProducts, getProduct, listProducts } from './queries';
import { pauseProduct, publishProduct, removeProduct, restoreProduct } from './transitions';

export const productsArea: Area = {
  routes(router, services) {
    router.handle(categoryApi.list, ({ query }) => listCategories(services.db, query));
    router.handle(categoryApi.create, (call) =>
      call.transact(({ db }) => ensureCategory(db, call.body.name)),
    );
    router.handle(catalogueApi.list, ({ query }) =>
      inSnapshot(services.pool, (db) => listCatalogue(db, query)),
    );
    router.read(productApi.list, (scope, { query }) => listProducts(scope, query));
    router.read(productApi.counts, countProducts);
    router.read(productApi.get, (scope, { params }) => getProduct(scope, params.id));
    router.write(productApi.create, (tx, { body }) => createProduct(tx, body));
    router.write(productApi.update, (tx, { params, body }) => updateProduct(tx, params.id, body));
    router.write(productApi.remove, (tx, { params }) => removeProduct(tx, params.id));
    router.write(productApi.publish, (tx, { params }) => publishProduct(tx, params.id));
    router.write(productApi.pause, (tx, { params }) => pauseProduct(tx, params.id));
    router.write(productApi.restore, (tx, { params }) => restoreProduct(tx, params.id));
  },
};
