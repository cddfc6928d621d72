// All of these load with Home. What Home does not need is imported from its own file or folder.
export { AfterPaint } from './AfterPaint';
export { Button, IconButton } from './Button';
export { Card } from './Card';
export { confirm } from './Confirm';
export { Fact } from './Fact';
export { Figure } from './Figure';
export { Icon, IconTile, type IconName } from './Icon';
export { LinkRow } from './LinkRow';
export { Logo } from './Logo';
export { Notice } from './Notice';
export { Badge, ORDER_TONES, Pill } from './Pill';
export { Box } from './primitives';
export { Screen } from './Screen';
export { Sheet } from './sheet/Sheet';
export { Column, Divider, Row } from './Stack';
export { EmptyState, Loaded, Missing } from './States';
export { Tappable } from './Tappable';
export { Text } from './Text';
