import { useEffect, useState, type ComponentType } from 'react';
import { StorageProblem } from '@/lib/db/problems';

/** Components from a script of their own. Unlike `lazy`, one that has arrived never waits a frame. */
export function onDemand<Script extends object>(fetchScript: () => Promise<Script>) {
  let arrived: Script | undefined;
  const load = async () => (arrived = await fetchScript());

  const component = (name: keyof Script): ComponentType =>
    function OnDemand(props: object) {
      'use no memo';
      const [script, setScript] = useState<Script | 'failed' | undefined>(arrived);
      useEffect(() => void load().then(setScript, () => setScript('failed')), []);
      if (script === 'failed') throw new StorageProblem('notFetched');
      const Component = script?.[name] as ComponentType | undefined;
      return Component && <Component {...props} />;
    };

  return { load, component };
}
