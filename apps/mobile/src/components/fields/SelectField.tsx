import { foldCase } from '@seller-console/domain/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { size } from '@/constants/theme';
import type { Option } from '../choices';
import { Icon } from '../Icon';
import { Sheet } from '../sheet/Sheet';
import { Column } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { SearchField } from './TextField';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

const SEARCH_FROM = 10;

function Options<Value>({ options, value, onChange }: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => foldCase(option.label).includes(foldCase(search.trim())));
  return (
    <Column gap="none">
      {options.length >= SEARCH_FROM && (
        <SearchField
          label={t('common.search')}
          value={search}
          onChange={setSearch}
          autoFocus
          onSubmitEditing={() => search.trim() !== '' && matches[0] && onChange(matches[0].value)}
        />
      )}
      {matches.map((option) => (
        <Tappable
          key={String(option.value)}
          onPress={() => onChange(option.value)}
          style={[styles.picker, { minHeight: size.touch }]}
        >
          <Text variant={option.value === value ? 'strong' : 'body'} grow>
            {option.label}
          </Text>
          {option.value === value && <Icon name="checkmark" ink="navy" />}
        </Tappable>
      ))}
      {matches.length === 0 && <Text ink="muted">{t('common.noMatches')}</Text>}
    </Column>
  );
}

export function SelectField<Value>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange, error, disabled } = props;
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  const shown = chosen ?? t('common.choose');
  return (
    <Field {...props}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setChoosing(true)}
        style={[styles.box, styles.picker, Boolean(error) && styles.invalid]}
      >
        <Text variant="input" ink={chosen ? 'strong' : 'muted'} numberOfLines={1} grow>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      <Sheet
        steady={options.length >= SEARCH_FROM}
        visible={choosing}
        title={label}
        onClose={() => setChoosing(false)}
      >
        <Options
          {...props}
          onChange={(next) => {
            setChoosing(false);
            onChange(next);
          }}
        />
      </Sheet>
    </Field>
  );
}
