import DateTimePicker from '@react-native-community/datetimepicker';
import { today, type LocalDate } from '@seller-console/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSeller } from '@/services/session-store';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** "" when no date is chosen. */
  value: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const format = useFormat();
  const { timeZone } = useSeller();
  const [picking, setPicking] = useState(false);
  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        onPress={() => setPicking(!picking)}
        style={[styles.box, styles.picker]}
      >
        <Text variant="input" grow>
          {value ? format.date(value) : t('common.choose')}
        </Text>
        <Icon name="calendar-outline" />
      </Tappable>
      {picking && (
        <DateTimePicker
          mode="date"
          // A date has no zone, so the phone's must not shift it.
          timeZoneName="UTC"
          value={new Date(value || today(timeZone))}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, date) => {
            setPicking(false);
            onChange(date.toISOString().slice(0, 10));
          }}
        />
      )}
    </Field>
  );
}
