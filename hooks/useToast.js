import { createToastHook } from '@gluestack-ui/toast';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/ui/Toast';
import { SECOND_MS } from '../functions/shared/durations';

// The library requires two animation wrappers. Toast animates itself.
function PassThrough({ children }) {
  return children;
}

const useToastQueue = createToastHook(PassThrough, PassThrough);

/** Returns `showToast(message, { icon, isError, actionLabel, onAction })`. A new toast replaces the last. */
export default function useToast() {
  const { show, close, closeAll } = useToastQueue();
  return useCallback(
    (message, { onAction, ...toastProps } = {}) => {
      function renderToast({ id }) {
        const handleAction = () => {
          close(id);
          onAction();
        };
        return <Toast message={message} onAction={handleAction} {...toastProps} />;
      }
      closeAll();
      show({ duration: (onAction ? 7 : 4) * SECOND_MS, render: renderToast });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, close, closeAll],
  );
}
