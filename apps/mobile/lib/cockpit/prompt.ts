import type { IconName } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';

export interface PromptKey {
  label: string;
  icon: IconName;
  run(): unknown;
}

export interface PromptFact {
  label: string;
  value: string;
  tone?: Tone;
  /** Opens a sheet that corrects it. */
  edit?(): void;
}

/** The line above the step: where the flight stands, a warning, or what has just been done. */
export interface Remark {
  text: string;
  icon: IconName;
  tone: Tone;
  undo?(): unknown;
}

/** Everything that the strip on Controls shows at one time. */
export interface Prompt {
  /** When it changes, the keys wait a moment, since a tap under way was meant for the last ones. */
  id: string;
  tone: Tone;
  icon: IconName;
  remark: Remark;
  title: string;
  detail: string;
  facts: PromptFact[];
  /** The first is the main one. */
  keys: PromptKey[];
  /** The main key is not yet due, so it is drawn like the others. */
  early?: boolean;
  /** How much of the run or haul is done, from 0 to 1. */
  progress?: number;
}

/** A run's or haul's next step, before the ship's whereabouts have a say in its wording. */
export interface Task extends Pick<Prompt, 'id' | 'facts' | 'keys' | 'progress'> {
  /** Starts with a verb: "Buy 40 SCU Gold". */
  action: string;
  placeId: string | null;
  placeName: string;
  /** "Leg 2 of 3" */
  stage: string;
  /** Why it cannot be done as planned. */
  snag: string | null;
}

/** Shows what a write has done, with its undo. A failed write resolves to nothing, and says so itself. */
export type Report = (text: string, undo: (() => unknown) | false | null) => void;
