import { createContext, use, useMemo, useState } from 'react';

const DialogActionsContext = createContext(null);
const VisibleDialogContext = createContext(null);

/** Holds the requested dialogs in a queue, so a second request never discards the first. */
export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);

  const actions = useMemo(() => {
    function enqueueDialog(request) {
      return new Promise((resolve) => {
        const dialog = {
          ...request,
          close(result) {
            setDialogs((queued) => queued.filter((other) => other !== dialog));
            resolve(result);
          },
        };
        setDialogs((queued) => [...queued, dialog]);
      });
    }

    return {
      confirm: (request) => enqueueDialog({ ...request, type: 'confirm', cancelResult: false }),
      choose: (request) => enqueueDialog({ ...request, type: 'choice', cancelResult: null }),
    };
  }, []);

  return (
    <DialogActionsContext value={actions}>
      <VisibleDialogContext value={dialogs[0]}>{children}</VisibleDialogContext>
    </DialogActionsContext>
  );
}

/**
 * `confirm({ title, message, confirmLabel, cancelLabel?, destructive?, icon? })` resolves to a
 * boolean. `choose({ title, message?, options: [{ value, label, subtitle?, icon? }], value? })`
 * resolves to the chosen option's value, or to null when cancelled; `value` marks the current one.
 */
export function useDialog() {
  return use(DialogActionsContext);
}

export function useVisibleDialog() {
  return use(VisibleDialogContext);
}
