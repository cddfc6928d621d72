export default function ReplySender(): null {
  return null;
}
