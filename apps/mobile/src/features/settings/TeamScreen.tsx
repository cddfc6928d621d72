import { zodResolver } from '@hookform/resolvers/zod';
import { teamApi, type Team } from '@seller-console/domain/accounts';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  confirm,
  IconButton,
  IconTile,
  Loaded,
  Notice,
  Row,
  Screen,
  Text,
} from '@/components';
import { Bound, showRefusal } from '@/components/fields';
import { EmailField } from '@/features/accounts';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useIsOwner } from '@/hooks/usePermissions';
import { toast } from '@/services/toast';

function InviteCard(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(teamApi.invite.body), defaultValues: { email: '' } });
  const invite = useAction(teamApi.invite, {
    onError: (error) => showRefusal(form, error),
    onSuccess({ email }) {
      form.reset();
      toast.success(t('settings.team.invited', { email }));
    },
  });
  const submit = form.handleSubmit((body) => invite.mutate({ body }));
  return (
    <Card title={t('settings.team.inviteTitle')} icon="person-add-outline" tone="green">
      <Text ink="muted">{t('settings.team.rights')}</Text>
      <Bound control={form.control} name="email">
        {(field) => (
          <EmailField
            {...field}
            autoComplete="off"
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
        )}
      </Bound>
      <Button label={t('settings.team.invite')} writes="owner" busy={invite.isPending} onPress={submit} />
    </Card>
  );
}

function Person({
  email,
  note,
  children,
}: {
  email: string;
  note: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="md">
      <IconTile name="person-outline" tone="grey" />
      <Column gap="none" grow>
        <Text variant="strong">{email}</Text>
        <Text variant="caption">{note}</Text>
      </Column>
      {children}
    </Row>
  );
}

function People({ members, invitations }: Team): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useAction(teamApi.remove, { onSuccess: () => toast.success(t('settings.team.removed')) });
  const withdraw = useAction(teamApi.withdraw, {
    onSuccess: () => toast.success(t('settings.team.withdrawn')),
  });
  const askToRemove = async (id: string, email: string): Promise<void> => {
    const agreed = await confirm({
      title: t('settings.team.removeTitle'),
      message: t('settings.team.removeMessage', { email }),
      confirmLabel: t('settings.team.remove'),
      danger: true,
    });
    if (agreed) remove.mutate({ params: { id } });
  };
  return (
    <>
      <Card title={t('settings.team.members')}>
        {members.map(({ userId, email, role }) => (
          <Person key={userId} email={email} note={t(`settings.role.${role}`)}>
            {role === 'staff' && (
              <IconButton
                icon="trash-outline"
                ink="red"
                label={t('settings.team.removeNamed', { email })}
                writes="owner"
                disabled={remove.isPending}
                onPress={() => askToRemove(userId, email)}
              />
            )}
          </Person>
        ))}
      </Card>
      {invitations.length > 0 && (
        <Card title={t('settings.team.invitations')}>
          {invitations.map(({ id, email, expiresAt }) => (
            <Person key={id} email={email} note={t('settings.team.until', { date: format.date(expiresAt) })}>
              <IconButton
                icon="close"
                label={t('settings.team.withdraw', { email })}
                writes="owner"
                disabled={withdraw.isPending}
                onPress={() => withdraw.mutate({ params: { id } })}
              />
            </Person>
          ))}
        </Card>
      )}
    </>
  );
}

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useIsOwner();
  const team = useApi(teamApi.get, {}, { enabled: owner });
  return (
    <Screen title={t('settings.team.title')} body="form">
      {owner ? (
        <>
          <InviteCard />
          <Loaded query={team}>{(people) => <People {...people} />}</Loaded>
        </>
      ) : (
        <Notice tone="blue" message={t('settings.ownerOnly')} />
      )}
    </Screen>
  );
}
