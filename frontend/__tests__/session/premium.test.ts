import { randomUUID } from 'node:crypto';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import { reaches, server } from './support';

test.each(['on reconnecting', 'at the next start'])(
  'fault, premium: a purchase that the server did not hear of is confirmed %s',
  async when => {
    const { premium, user, hardware } = await signInPhone(server, `${randomUUID()}@example.com`);
    let stop = when === 'on reconnecting' ? premium.start() : undefined;
    server.faults.set({ answer: 'error' });
    expect(await premium.purchase('yearly')).toBe('unconfirmed');
    expect(user.getState().isPremium).toBe(false);

    server.faults.clear();
    hardware.device.presence.setState({ connected: true });
    stop ??= premium.start();
    await reaches(premium.state, ({ unconfirmed }) => !unconfirmed);
    stop();
    expect(user.getState().isPremium).toBe(true);
  }
);
