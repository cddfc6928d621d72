import type { ReactElement } from 'react';
import { Chips, type Option } from '../choices';
import { Column } from '../Stack';
import { TextField, type TextFieldProps } from './TextField';

interface PresetFieldProps extends TextFieldProps {
  presets: readonly Option<string>[];
  /** Names the presets for a screen reader. */
  presetsLabel: string;
}

/** Free text, such as a reason, that a tap on a preset fills in. */
export function PresetField({ presets, presetsLabel, ...field }: PresetFieldProps): ReactElement {
  return (
    <Column>
      <Chips wrap label={presetsLabel} options={presets} value={field.value} onChange={field.onChange} />
      <TextField multiline {...field} />
    </Column>
  );
}
