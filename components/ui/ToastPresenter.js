import { createToastHook } from '@gluestack-ui/toast';
import { useImperativeHandle } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SECOND_MS } from '../../functions/shared/durations';
import Toast from './Toast';

// The library requires two animation wrappers. Toast animates itself.
function PassThrough({ children }) {
  return children;
}

const useToastQueue = createToastHook(PassThrough, PassThrough);

/** Exposes `showToast` on `ref`, for callers outside the library's providers. */
export default function ToastPresenter({ ref }) {
  const { show, close, closeAll } = useToastQueue();

  function showToast(message, { onAction, ...toastProps } = {}) {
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
  }

  useImperativeHandle(ref, () => ({ showToast }));
  return null;
}
