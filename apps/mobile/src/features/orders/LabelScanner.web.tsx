import type { LabelScannerProps } from './LabelScanner';

/** At a desk, a handheld scanner types into the tracking field and presses Enter. */
export const LabelScanner: (props: LabelScannerProps) => null = () => null;
