import { create } from 'zustand';
import { guardLastTap } from './tapGuard';

interface Answer {
  label: string;
  danger?: boolean;
}

interface Wording {
  title: string;
  text?: string;
}

interface Question extends Wording {
  answers: readonly Answer[];
  answer: (index: number) => void;
}

export const useQuestion = create<{ question: Question | null }>(() => ({ question: null }));

export const dismissQuestion = () => useQuestion.getState().question?.answer(-1);

/** Asks in a bottom sheet. Gives the chosen answer's value, or `null` if the user backs out. */
export function ask<const Value>(
  question: Wording & { answers: readonly (Answer & { value: Value })[] }
) {
  dismissQuestion();
  return new Promise<Value | null>(resolve => {
    const answer = (index: number) => {
      useQuestion.setState({ question: null });
      guardLastTap();
      resolve(question.answers[index]?.value ?? null);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}

/** A question with one way to go on. */
export const confirm = async ({ label, danger, ...wording }: Wording & Answer) =>
  (await ask({ ...wording, answers: [{ label, danger, value: true }] })) ?? false;
