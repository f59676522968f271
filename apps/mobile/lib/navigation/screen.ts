import type { ComponentType } from 'react';
import type { TabName } from './destinations';

export interface ScreenProps<Params> {
  route: { params: Params };
}

export interface ScreenEntry<Params> {
  /** Its URL on web and its deep link after `secondscreen://`. Parameters arrive as strings. */
  path: string;
  title: string;
  /** For a stacked screen: the tab beneath it when a link or a reload opens it. */
  tab?: TabName;
  /** A function, so that the screen's module is evaluated only when it is first shown. */
  load: () => ComponentType<ScreenProps<Params>>;
}

export const screen = <Params extends object | undefined = undefined>(
  entry: ScreenEntry<NoInfer<Params>>,
): ScreenEntry<Params> => entry;
