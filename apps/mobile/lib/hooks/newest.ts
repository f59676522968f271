import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that is false in every component that uses it but the last one mounted. */
export function newestOfKind(): () => boolean {
  const useMounted = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useNewest() {
    const id = useId();
    useEffect(() => {
      useMounted.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useMounted.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
    }, [id]);
    return useMounted(({ ids }) => !ids.slice(0, -1).includes(id));
  };
}
