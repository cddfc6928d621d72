export { presentOffer } from './presenting';
export { activeOffers, offerPrices, pricesBreakingOffers } from './pricing';
