export { AddressProofSheet } from './AddressProofSheet';
export { CodeSender } from './CodeSender';
export { CodeField, EmailField, PasswordField } from './CredentialFields';
export { PasswordManagerForm } from './PasswordManagerForm';
export { ProfileFields } from './ProfileFields';
