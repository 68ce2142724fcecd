import { createContext, use, useCallback, useState } from 'react';
import ConfirmDialog from '../components/ui/ConfirmDialog';

const DialogContext = createContext(null);

// Each screen has its own provider, because iOS presents a Modal only from the topmost screen.
export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback((content) => new Promise((resolve) => setRequest({ content, resolve })), []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.content} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}

/** Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })` → Promise<boolean>. */
export function useConfirmation() {
  return use(DialogContext);
}
