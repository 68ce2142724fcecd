import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useDependencies } from '../contexts/DependenciesContext';
import { getEventLink } from '../functions/shared/links';
import useToast from './useToast';

/** A mutation that opens the system's calendar form for `event`. It needs no connection and no account. */
export default function useAddToCalendar(event, business) {
  const { calendar, config } = useDependencies();
  const showToast = useToast();

  function addEvent() {
    return calendar.addEvent({
      title: event.title,
      startMs: event.startMs,
      endMs: event.endMs,
      timezone: business.timezone,
      location: event.locationLabel ?? [business.name, business.address].filter(Boolean).join(', '),
      notes: [event.description, getEventLink(config.webBaseUrl, event.id)].filter(Boolean).join('\n\n'),
    });
  }

  function showResult(result) {
    if (result === 'saved') showToast('Added to your calendar');
    if (result === 'denied') {
      showToast('Calendar access is off', {
        isError: true,
        actionLabel: 'Settings',
        onAction: () => Linking.openSettings(),
      });
    }
  }

  return useMutation({
    mutationFn: addEvent,
    onSuccess: showResult,
    onError: () => showToast('We couldn’t open your calendar', { isError: true }),
  });
}
