export type Shortcuts = Partial<Record<string, () => unknown>>;

/** Single-key shortcuts are for a desktop browser; see the web twin. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined;
