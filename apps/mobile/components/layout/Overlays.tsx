import { useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { useToast } from '@/lib/feedback/toast';
import { QuestionDialog } from './QuestionDialog';
import { ToastBar } from './ToastBar';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Where toasts and questions appear. The app has one and so has each open sheet, since nothing
 * outside a native modal can be drawn over it. The newest is the one in use.
 */
export function Overlays() {
  const id = useId();
  const newest = useHosts(({ ids }) => ids[ids.length - 1] === id);
  // A toast from before a sheet opened would only cover its rows. It returns afterwards.
  const { toast } = useToast();
  const [earlier] = useState(toast);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!newest) return null;
  return (
    <>
      {toast && toast !== earlier && <ToastBar toast={toast} />}
      <QuestionDialog />
    </>
  );
}
