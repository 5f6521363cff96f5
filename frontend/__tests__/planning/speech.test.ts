import { EventEmitter } from 'node:events';
import { dictate } from '../../src/services/device/dictation';

/** Listens through a stand-in for the native module, which the test drives by its events. */
function startListening(stopper = new AbortController()) {
  const events = new EventEmitter();
  const recogniser = {
    start: jest.fn(),
    stop: jest.fn(),
    addListener(name: string, listener: () => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  const onHeard = jest.fn();
  const outcome = dictate(recogniser as unknown as Parameters<typeof dictate>[0], {
    language: 'tr-TR',
    signal: stopper.signal,
    onHeard,
  });
  return { events, recogniser, stopper, onHeard, outcome };
}

describe('dictation', () => {
  it('hands over the words that arrive after it is stopped', async () => {
    const { events, recogniser, stopper, onHeard, outcome } = startListening();
    stopper.abort();
    events.emit('result', { results: [{ transcript: 'ne kaldı' }] });
    events.emit('end');
    expect(await outcome).toBeNull();
    expect(recogniser.stop).toHaveBeenCalledTimes(1);
    expect(onHeard).toHaveBeenCalledWith('ne kaldı');
  });

  it.each([
    ['not-allowed', 'denied'],
    ['no-speech', 'silent'],
    ['network', 'unavailable'],
  ])('reports %s as %s, even with no end event, and lets go', async (error, trouble) => {
    const { events, outcome } = startListening();
    events.emit('error', { error });
    expect(await outcome).toBe(trouble);
    expect(events.eventNames()).toEqual([]);
  });

  it('never opens the microphone if the user left during the permission prompt', async () => {
    const stopper = new AbortController();
    stopper.abort();
    const { recogniser, outcome } = startListening(stopper);
    expect(await outcome).toBeNull();
    expect(recogniser.start).not.toHaveBeenCalled();
  });
});
