import { CODE_MINUTES, INVITATION_DAYS } from '@seller-console/domain/accounts';
import type { Mail } from '../../platform/mail/send-mail';

export function codeMail(to: string, code: string): Mail {
  const lines = [
    `Your code is ${code}`,
    '',
    `It works once, for ${CODE_MINUTES} minutes. Never share it: it signs you in,`,
    'resets your password or confirms a new payout account.',
    '',
    'If you did not ask for it, you can ignore this message.',
  ];
  return { to, subject: `${code} is your Seller Console code`, text: lines.join('\n') };
}

export function invitationMail(to: string, businessName: string): Mail {
  const lines = [
    `${businessName} has invited you to its team.`,
    '',
    'Open Seller Console, sign in to this address with a one-time code,',
    `and choose Join. The invitation lasts ${INVITATION_DAYS} days.`,
  ];
  return { to, subject: 'You are invited to a team on Seller Console', text: lines.join('\n') };
}
