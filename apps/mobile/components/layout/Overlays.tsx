import { useState } from 'react';
import { useToast } from '@/lib/feedback/toast';
import { newestOfKind } from '@/lib/hooks/newest';
import { QuestionDialog } from './QuestionDialog';
import { ToastBar } from './ToastBar';

const useNewest = newestOfKind();

/**
 * Where toasts and questions appear. The app has one and so has each open sheet, since nothing
 * outside a native modal can be drawn over it. The newest is the one in use.
 */
export function Overlays() {
  const newest = useNewest();
  // A toast from before a sheet opened would only cover its rows. It returns afterwards.
  const { toast } = useToast();
  const [earlier] = useState(toast);

  if (!newest) return null;
  return (
    <>
      {toast && toast !== earlier && <ToastBar toast={toast} />}
      <QuestionDialog />
    </>
  );
}
