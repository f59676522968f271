import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightScheme, type Scheme } from './schemes';

export const SchemeContext = createContext(lightScheme);

export const useScheme = (): Scheme => useContext(SchemeContext);

/** Makes a hook for a style sheet that is built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (scheme: Scheme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = new Map<Scheme, Styles>();
  return function useStyles() {
    const scheme = useScheme();
    if (!sheets.has(scheme)) sheets.set(scheme, StyleSheet.create(build(scheme)));
    return sheets.get(scheme)!;
  };
}
