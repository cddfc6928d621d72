import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useBottomOfScreen } from '../toast/covered-bottom';

export interface SheetProps {
  /** The content is mounted only while this is true, so each opening starts afresh. */
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  children?: ReactNode;
  /** Buttons, under the content. */
  footer?: ReactNode;
  /** Its list is searched, so a browser holds its height and the field stays put. */
  steady?: boolean;
}

export function SheetHeader({ title, subtitle, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  useBottomOfScreen();
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={{ alignSelf: 'flex-start' }}
      />
    </Row>
  );
}
