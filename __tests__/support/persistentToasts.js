const toastLibrary = jest.requireActual('@gluestack-ui/toast');
const { useCallback } = require('react');

/** A toast stays until the next one replaces it, so that its Undo outlasts a wait for the emulators. */
function createToastHook(...components) {
  const useToast = toastLibrary.createToastHook(...components);
  return function usePersistentToast() {
    const { show: showToast, ...controls } = useToast();
    const show = useCallback((options) => showToast({ ...options, duration: null }), [showToast]);
    return { ...controls, show };
  };
}

module.exports = { ...toastLibrary, createToastHook };
