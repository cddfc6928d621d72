import type { ReactNode } from 'react';

export interface PasswordManagerFormProps {
  /** Whose password it is, where the form has no field for the address. */
  username?: string;
  onSubmit(): unknown;
  children: ReactNode;
}

/** A phone's password manager goes by the fields alone; see the web twin. */
export function PasswordManagerForm({ children }: PasswordManagerFormProps): ReactNode {
  return children;
}
