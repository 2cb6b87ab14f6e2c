/** A dialog is a native window above the app's own, so it would cover a toast. */
import { useEffect } from 'react';

let visibleDialogCount = 0;
const deferredCallbacks: (() => void)[] = [];

export function useDialogRegistration(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    visibleDialogCount += 1;
    return () => {
      visibleDialogCount -= 1;
      if (visibleDialogCount === 0) deferredCallbacks.splice(0).forEach((callback) => callback());
    };
  }, [isVisible]);
}

/** Runs `callback` now, or as soon as no dialog is visible. */
export function runAfterDialogsClose(callback: () => void): void {
  if (visibleDialogCount === 0) callback();
  else deferredCallbacks.push(callback);
}
