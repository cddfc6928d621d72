export { Checkbox } from './Checkbox';
export { Chips } from './Chips';
export type { Option } from './options';
export { Segments } from './Segments';
export { Toggle } from './Toggle';
