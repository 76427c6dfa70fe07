import {createContext, type ReactNode, useCallback, useContext, useRef, useState} from 'react';

import {Dialog, type Question} from './Dialog';
import {ConfirmContext} from './useConfirm';

type OpenQuestion = {question: Question; answer: (isConfirmed: boolean) => void};

const OpenQuestionContext = createContext<OpenQuestion | null>(null);

export const ConfirmProvider = ({children}: {children: ReactNode}) => {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const settleLast = useRef<OpenQuestion['answer']>(null);

  const confirm = useCallback(
    (question: Question | null) =>
      new Promise<boolean>(resolve => {
        settleLast.current?.(false);
        settleLast.current = resolve;
        const answer = (isConfirmed: boolean) => {
          setOpen(null);
          resolve(isConfirmed);
        };
        setOpen(question && {question, answer});
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      <OpenQuestionContext value={open}>{children}</OpenQuestionContext>
    </ConfirmContext>
  );
};

export const ConfirmHost = () => {
  const open = useContext(OpenQuestionContext);
  return (
    open && (
      <Dialog
        {...open.question}
        onConfirm={() => open.answer(true)}
        onClose={() => open.answer(false)}
      />
    )
  );
};
