import type { FormErrors } from '@expat/core';
import { useCallback, useState } from 'react';

export interface DraftState<Draft> {
  draft: Draft;
  errors: FormErrors<Draft>;
  isChanged: boolean;
  /** Sets fields, and clears their errors. */
  update: (edits: Partial<Draft>) => void;
  setErrors: (errors: FormErrors<Draft>) => void;
}

/** What is typed into a form, with the messages that `core` gave for it. */
export function useDraft<Draft extends object>(makeInitial: () => Draft): DraftState<Draft> {
  const [initial] = useState(makeInitial);
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState<FormErrors<Draft>>({});
  const update = useCallback((edits: Partial<Draft>) => {
    setDraft((current) => ({ ...current, ...edits }));
    setErrors(
      (current) =>
        Object.fromEntries(
          Object.entries(current).filter(([field]) => !(field in edits)),
        ) as FormErrors<Draft>,
    );
  }, []);
  return { draft, errors, update, setErrors, isChanged: JSON.stringify(draft) !== JSON.stringify(initial) };
}
