import { percentOf, WHOLE, type BasisPoints, type Minor } from '../money';

/** Goods, and the pending and succeeded refunds that they already carry. */
export interface RefundableGoods {
  value: Minor;
  earlier: Minor;
}

/** `value − fee − earlier = max`, for whichever of the return and its order line leaves less. */
export interface RefundCap extends RefundableGoods {
  basis: 'return' | 'line';
  fee: Minor;
  max: Minor;
}

function capOf(basis: RefundCap['basis'], goods: RefundableGoods, feeRate: BasisPoints): RefundCap {
  const refundable = percentOf(goods.value, WHOLE - feeRate, 'down');
  // Raising the fee can leave earlier refunds above what is now refundable.
  return { ...goods, basis, fee: goods.value - refundable, max: Math.max(0, refundable - goods.earlier) };
}

export function refundCap(returned: RefundableGoods, line: RefundableGoods, feeRate: BasisPoints): RefundCap {
  const ownCap = capOf('return', returned, feeRate);
  const lineCap = capOf('line', line, feeRate);
  return lineCap.max < ownCap.max ? lineCap : ownCap;
}
