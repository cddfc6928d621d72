export { BalanceFigure } from './BalanceFigure';
