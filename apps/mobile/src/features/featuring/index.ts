export { FeaturedToggle } from './FeaturedToggle';
export { useFeatureProducts } from './useFeatureProducts';
export { StockFlag } from './StockFlag';
