export default function AlertListener(): null {
  return null;
}
