import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider as ToastQueueProvider } from '@gluestack-ui/toast';
import { createContext, useCallback, useRef } from 'react';
import ToastPresenter from '../components/ui/ToastPresenter';
import WindowOverlay from '../components/ui/WindowOverlay';

export const ToastContext = createContext(null);

// The library renders toasts at its OverlayProvider, so its providers go in the overlay, beside `children`.
export function ToastProvider({ children }) {
  const presenterRef = useRef(null);
  // A write can settle after the provider has unmounted.
  const showToast = useCallback((message, options) => presenterRef.current?.showToast(message, options), []);

  return (
    <ToastContext value={showToast}>
      {children}
      <WindowOverlay>
        <OverlayProvider>
          <ToastQueueProvider>
            <ToastPresenter ref={presenterRef} />
          </ToastQueueProvider>
        </OverlayProvider>
      </WindowOverlay>
    </ToastContext>
  );
}
