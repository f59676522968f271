import { useEffect, useState, type ComponentType } from 'react';

/** Components from a script of their own. Unlike `lazy`, one that has arrived never waits a frame. */
export function onDemand<Script extends object>(fetchScript: () => Promise<Script>) {
  let arrived: Script | undefined;
  const load = async () => (arrived = await fetchScript());
  const made = new Map<keyof Script, ComponentType>();

  const make = (name: keyof Script) =>
    function OnDemand(props: object) {
      'use no memo';
      const [script, setScript] = useState<Script | 'failed' | undefined>(arrived);
      useEffect(() => void load().then(setScript, () => setScript('failed')), []);
      if (script === 'failed') {
        throw new Error(
          'Part of the app could not be fetched. Check that the bridge is running, or reload.',
        );
      }
      const Component = script?.[name] as ComponentType | undefined;
      return Component && <Component {...props} />;
    };

  function component(name: keyof Script): ComponentType {
    if (!made.has(name)) made.set(name, make(name));
    return made.get(name)!;
  }
  return { load, component };
}
