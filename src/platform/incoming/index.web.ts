import { hold } from '../photos/heldFiles.web';
import type { Arrival, Incoming } from './port';

function arrivalOf(data: DataTransfer | null, target: EventTarget | null): Arrival | null {
  const file = data?.files[0];
  if (file) return { picture: hold(file) };
  const text = data?.getData('text/plain').trim();
  const isForAField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return text && !isForAField ? { text } : null;
}

export const incoming: Incoming = {
  listen(onArrival) {
    const listening = new AbortController();
    const { signal } = listening;
    function receive(event: Event, data: DataTransfer | null): void {
      const arrival = arrivalOf(data, event.target);
      if (!arrival) return;
      // The browser itself would go to a dropped link.
      event.preventDefault();
      onArrival(arrival);
    }
    window.addEventListener('paste', event => receive(event, event.clipboardData), { signal });
    window.addEventListener('drop', event => receive(event, event.dataTransfer), { signal });
    window.addEventListener('dragover', event => event.preventDefault(), { signal });
    return () => listening.abort();
  },
};
