import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead, such as "Delete". */
  yes: string;
  no?: string;
  destructive?: boolean;
}

export const useQuestion = create<{
  question: (Question & { answer: (yes: boolean) => void }) | null;
}>(() => ({ question: null }));

/** Asks in a dialog. Dismissing it, or a newer question, answers no. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ question: null });
      resolve(yes);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export const askToDiscard = (): Promise<boolean> =>
  ask({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    yes: 'Discard changes',
    no: 'Keep editing',
    destructive: true,
  });
