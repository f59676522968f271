import {
  PRESS_MS,
  actionIdSchema,
  combinationSchema,
  orderKeys,
  type Binding,
} from '@companion/shared/controls';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { Problem } from '../problem';

const KEYBOARD = 'kb1_';

/** The game's activation modes, by how their names start. The first match counts. */
const ACTIVATIONS: [RegExp, Binding['activation']][] = [
  [/^delayed_press_long/, { mode: 'tap', pressMs: PRESS_MS.long }],
  [/^delayed_press_medium/, { mode: 'tap', pressMs: PRESS_MS.medium }],
  [/^delayed_press/, { mode: 'tap', pressMs: PRESS_MS.delayed }],
  [/^(hold|delayed_hold|all$)/, { mode: 'hold', pressMs: PRESS_MS.short }],
  [/^(press|tap|double_tap|smart_toggle)/, { mode: 'tap', pressMs: PRESS_MS.short }],
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  processEntities: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

type Element = Record<string, unknown>;

const children = (element: Element, tag: string) => (element[tag] ?? []) as Element[];
const attribute = (element: Element, name: string) => String(element[`@${name}`] ?? '').trim();
const inputOf = (rebind: Element) => attribute(rebind, 'input').toLowerCase();

function bindingOf(action: string, rebind: Element): Binding {
  const input = inputOf(rebind).slice(KEYBOARD.length).trim();
  const mode = attribute(rebind, 'activationMode').toLowerCase();
  const keys = combinationSchema.safeParse(input.split('+').map((key) => key.trim())).data;
  const taps = mode.startsWith('double_tap') ? 2 : Number(attribute(rebind, 'multiTap'));
  if (!keys || taps > 2) {
    return { action, keys: [], problem: input ? 'unsendable' : 'unbound', activation: null };
  }
  const activation = ACTIVATIONS.find(([pattern]) => pattern.test(mode))?.[1] ?? null;
  return {
    action,
    keys: orderKeys(keys),
    problem: null,
    activation,
    ...(taps === 2 && { doubleTap: true }),
  };
}

/** The keyboard changes in the game's actionmaps.xml, or in a profile exported from it. */
export function parseActionMaps(xml: string): Binding[] {
  if (xml.trim() === '') throw new Problem('actionmaps.xml is empty.');
  const verdict = XMLValidator.validate(xml.trimStart());
  if (verdict !== true) {
    throw new Problem(`actionmaps.xml is not valid UTF-8 XML at line ${verdict.err.line}.`);
  }
  const [root] = children(parser.parse(xml) as Element, 'ActionMaps');
  if (root === undefined) throw new Problem('actionmaps.xml has no ActionMaps element.');
  const profiles = children(root, 'ActionProfiles');
  const profile =
    profiles.find((each) => attribute(each, 'profileName') === 'default') ?? profiles[0];

  const bindings = new Map<string, Binding>();
  for (const map of children(profile ?? root, 'actionmap')) {
    for (const action of children(map, 'action')) {
      const id = `${attribute(map, 'name')}/${attribute(action, 'name')}`;
      const found = children(action, 'rebind')
        .filter((rebind) => inputOf(rebind).startsWith(KEYBOARD))
        .map((rebind) => bindingOf(id, rebind));
      const best = found.find(({ problem }) => !problem) ?? found[0];
      if (best && actionIdSchema.safeParse(id).success) bindings.set(id, best);
    }
  }
  return [...bindings.values()];
}
