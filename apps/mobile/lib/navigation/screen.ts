import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

export interface ScreenEntry<Params> {
  /** Its URL on web and its deep link after `secondscreen://`. Parameters arrive as strings. */
  path: string;
  title: string;
  /** A function, so that the screen's module is evaluated only when it is first shown. */
  load: () => ComponentType<ScreenProps<Params>>;
}

export const screen = <Params extends object | undefined = undefined>(
  entry: ScreenEntry<NoInfer<Params>>,
): ScreenEntry<Params> => entry;
