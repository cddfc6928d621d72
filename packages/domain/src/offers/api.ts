import * as z from 'zod';
import { endpoint } from '../endpoint';
import { date, decimal, id, idParams, pageQuery, pageSchema, wholeNumber } from '../fields';

export const offerType = z.enum(['percent', 'fixed'], 'Choose percent or fixed.');

const terms = z.object({
  type: offerType,
  value: decimal,
  minQty: wholeNumber(1),
  startsAt: date,
  endsAt: date,
});

export const offerFields = terms.refine((offer) => offer.endsAt > offer.startsAt, {
  path: ['endsAt'],
  error: 'The end date must be after the start date.',
});
export type OfferFields = z.output<typeof offerFields>;

export const offerSchema = terms.extend({
  id,
  productId: id,
  active: z.boolean(),
  /** What a unit costs under this offer at the present list price; null if that is too low for it. */
  unitPrice: decimal.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const offerApi = {
  list: endpoint({
    method: 'GET',
    path: '/products/:id/offers',
    summary: "A product's offers, those that end last first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageSchema(offerSchema),
    topics: ['offers', 'products'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/products/:id/offers',
    summary: "Create an offer; the dates are the seller's and both are included",
    access: 'owner',
    params: idParams,
    body: offerFields,
    response: offerSchema,
    topics: ['offers'],
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/offers/:id',
    summary: 'Switch an offer off, or on again',
    access: 'owner',
    params: idParams,
    body: z.object({ active: z.boolean('Give true or false.') }),
    response: offerSchema,
    topics: ['offers'],
  }),
};
