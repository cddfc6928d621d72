import type { ReactElement } from 'react';
import type { PasswordManagerFormProps } from './PasswordManagerForm';

/** A browser's password manager fills, submits and saves a real form. */
export function PasswordManagerForm({
  username,
  onSubmit,
  children,
}: PasswordManagerFormProps): ReactElement {
  return (
    <form
      noValidate
      style={{ display: 'contents' }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {username !== undefined && <input hidden readOnly autoComplete="username" value={username} />}
      {children}
    </form>
  );
}
