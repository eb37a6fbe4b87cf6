// Helpers for theme-dependent and conditional styles.
import { clsx } from 'clsx';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Theme } from '@/theme';

import { useTheme } from './themeContext';

/** Returns a hook for a style sheet that is built once per theme and shared by all instances. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = cache.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      cache.set(theme, styles);
    }
    return styles;
  };
}

/** Builds one static style per token. On the web, an inline style is compiled on every render. */
export function createTokenStyles<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  buildStyle: (value: Value) => Style
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, buildStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Selects `baseName` and each style whose condition holds: `selectStyles(styles, 'box', { focused })`. */
export function selectStyles<
  Styles,
  Base extends keyof Styles & string,
  Name extends keyof Styles & string,
>(
  styles: Styles,
  baseName: Base,
  conditions: Record<Name, unknown>
): (Styles[Base] | Styles[Name])[] {
  const names = clsx(baseName, conditions).split(' ') as (Base | Name)[];
  return names.map((name) => styles[name]);
}
