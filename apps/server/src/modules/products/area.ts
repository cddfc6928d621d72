import { categoryApi, productApi } from '@seller-console/domain/products';
import type { Area } from '../../platform/area';
import { ensureCategory, listCategories } from './categories';
import { createProduct, publishProduct } from './editing';
import { getProduct, listProducts } from './queries';

export const productsArea: Area = {
  routes(router, services) {
    router.handle(categoryApi.list, () => listCategories(services.db));
    router.handle(categoryApi.create, (call) =>
      call.transact(({ db }) => ensureCategory(db, call.body.name)),
    );
    router.read(productApi.list, (scope, { query }) => listProducts(scope, query));
    router.read(productApi.get, (scope, { params }) => getProduct(scope, params.id));
    router.write(productApi.create, (tx, { body }) => createProduct(tx, body));
    router.write(productApi.publish, (tx, { params }) => publishProduct(tx, params.id));
  },
};
