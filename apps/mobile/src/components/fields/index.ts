export { Bound, showRefusal } from './Bound';
export { COUNTRIES } from './countries';
export { DateField } from './DateField';
export { Field, useFieldStyles } from './Field';
export { AmountField, QuantityField } from './NumberFields';
export { PresetField } from './PresetField';
export { SelectField } from './SelectField';
export { SearchField, TextField } from './TextField';
