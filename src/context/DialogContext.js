import { createContext, use, useEffect, useMemo, useState } from 'react';

const DialogActionsContext = createContext(null);
const VisibleDialogContext = createContext(null);

/** Holds the requested dialogs in a queue, so a second request never discards the first. */
export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [suspensionCount, setSuspensionCount] = useState(0);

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
      discardDialogs: () => setDialogs([]),
      suspendDialogs() {
        setSuspensionCount((count) => count + 1);
        return () => setSuspensionCount((count) => count - 1);
      },
    };
  }, []);

  return (
    <DialogActionsContext value={actions}>
      <VisibleDialogContext value={suspensionCount === 0 ? dialogs[0] : undefined}>
        {children}
      </VisibleDialogContext>
    </DialogActionsContext>
  );
}

/**
 * `confirm({ title, message, confirmLabel, cancelLabel?, destructive?, icon? })` resolves to a
 * boolean. `choose({ title, message?, options: [{ value, label, subtitle?, icon? }], value? })`
 * resolves to the chosen option's value, or to null when cancelled; `value` marks the current one.
 * `discardDialogs()` removes every dialog and leaves its promise pending, so no caller continues.
 */
export function useDialog() {
  return use(DialogActionsContext);
}

/**
 * Defers the queue while the caller shows a modal of its own. iOS refuses to present a second one,
 * and a dialog that was never shown would block the queue until the next launch.
 */
export function useDialogSuspension() {
  const { suspendDialogs } = useDialog();
  useEffect(() => suspendDialogs(), [suspendDialogs]);
}

export function useVisibleDialog() {
  return use(VisibleDialogContext);
}
