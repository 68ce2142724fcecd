import { use } from 'react';
import { ToastContext } from '../contexts/ToastContext';

/** Returns `showToast(message, { icon, isError, actionLabel, onAction })`. A new toast replaces the last. */
export default function useToast() {
  return use(ToastContext);
}
