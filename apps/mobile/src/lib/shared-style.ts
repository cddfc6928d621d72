import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Keeps one style for each set of arguments, so use it where they have few values. A browser then applies a
 * class, which costs far less than an inline style.
 */
export function sharedStyle<
  Choices extends (string | number | boolean | undefined)[],
  Style extends TextStyle,
>(build: (...choices: Choices) => Style): (...choices: Choices) => Style {
  const built = new Map<string, Style>();
  return (...choices) => {
    const key = choices.join();
    if (!built.has(key)) built.set(key, StyleSheet.create({ style: build(...choices) }).style);
    return built.get(key) as Style;
  };
}
