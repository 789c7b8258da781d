import { cranePresets } from '../../../dev/simulator';
import { startSite } from '../../../test/support/startSite';

async function startConnectedSite(options = {}) {
  const site = await startSite({ role: 'technician', ...options });
  const { session, liveSignals } = site.phone.app.services;
  const advanceToState = (state) => site.advanceUntil(() => session.getSnapshot().state === state);
  return { ...site, session, liveSignals, advanceToState, link: site.phone.link };
}

describe('a silent module', () => {
  it('makes the readings stale after 1 s', async () => {
    const { crane, session, liveSignals, advanceTime } = await startConnectedSite();
    crane.powerOff();

    await advanceTime(1000);

    expect(liveSignals.getSnapshot().values).toEqual({});
    expect(session.getSnapshot().state).toBe('connected');
  });

  it('starts a reconnect 3 s after the last sample', async () => {
    const { crane, clock, liveSignals, advanceToState } = await startConnectedSite();
    crane.powerOff();

    await advanceToState('reconnecting');

    expect(clock.now() - liveSignals.getSnapshot().lastReadingAtMs).toBe(3000);
  });

  it('gets attempts after 2, 4 and 8 s', async () => {
    const { crane, link, clock, advanceToState } = await startConnectedSite();
    crane.powerOff();
    await advanceToState('reconnecting');
    // Without a network each attempt fails at once, which leaves only the delays.
    link.leaveNetwork();
    const attemptTimesMs = [];
    const lossAtMs = clock.now();
    jest.spyOn(link, 'joinNetwork').mockImplementation(() => {
      attemptTimesMs.push(clock.now() - lossAtMs);
      return false;
    });

    await advanceToState('lost');

    expect(attemptTimesMs).toEqual([2000, 6000, 14_000]);
  });

  it('has its network released once the connection is lost', async () => {
    const { link, advanceToState } = await startConnectedSite();
    link.setTrafficDropped(true);

    await advanceToState('lost');

    expect(link.getJoinedCrane()).toBeNull();
  });

  it('is lost when it answers requests but streams nothing', async () => {
    const { link, session, advanceToState } = await startConnectedSite();
    link.setStreamPaused(true);

    await advanceToState('lost');

    expect(session.getSnapshot().lossReason).toEqual({ kind: 'unreachable' });
  });
});

describe('recovery', () => {
  it('keeps the token while the module accepts it', async () => {
    const { crane, link, advanceToState } = await startConnectedSite();
    crane.clearRequests();
    link.closeStreams();

    await advanceToState('reconnecting');
    await advanceToState('connected');

    expect(crane.getRequests().map(({ path }) => path)).not.toContain('/auth');
  });

  it('joins and authenticates again after a power cycle', async () => {
    const { crane, session, advanceToState } = await startConnectedSite();
    crane.powerOff();
    await advanceToState('reconnecting');

    crane.powerOn();
    await advanceToState('connected');

    expect(session.getSnapshot().role).toBe('technician');
  });

  it('connects again on request after the connection was lost', async () => {
    const { crane, session, liveSignals, advanceToState } = await startConnectedSite();
    crane.powerOff();
    await advanceToState('lost');
    crane.powerOn();

    session.reconnect();
    await advanceToState('connected');

    expect(liveSignals.getDriveStatus()).not.toBeNull();
  });

  it('asks for the code when the remembered one was changed', async () => {
    const { crane, session, advanceToState } = await startConnectedSite();
    crane.setAccessCodes({ technicianCode: '8642' });
    crane.expireTokens();

    await advanceToState('lost');

    expect(session.getSnapshot().lossReason).toEqual({ kind: 'accessCodeRefused' });
  });

  it('sends nothing but a status request to another crane behind the same SSID', async () => {
    const { cranes, link, session, advanceToState } = await startConnectedSite({
      cranes: [{}, cranePresets.otherModel],
    });
    link.roamTo(cranes[1]);

    await advanceToState('lost');

    expect(session.getSnapshot().lossReason).toMatchObject({ name: 'Press shop hoist' });
    expect(cranes[1].getRequests().map(({ path }) => path)).toEqual(['/status']);
  });
});

describe('the background', () => {
  it('stops the stream without counting it as a loss', async () => {
    const { phone, link, session, advanceTime } = await startConnectedSite();

    await phone.setForeground(false);
    await advanceTime(60_000);

    expect(link.getOpenSocketCount()).toBe(0);
    expect(session.getSnapshot().state).toBe('connected');
  });

  it('resumes the stream on return', async () => {
    const { phone, liveSignals, advanceTime } = await startConnectedSite();
    await phone.setForeground(false);
    await advanceTime(60_000);

    await phone.setForeground(true);

    expect(liveSignals.getDriveStatus()).not.toBeNull();
  });

  it('keeps the connection after two returns in quick succession', async () => {
    const { phone, link, serial, session, liveSignals, advanceTime } = await startConnectedSite();
    const connection = session.getConnection(serial);
    link.setLatencyMs(200);

    for (const isForeground of [false, true, false, true]) {
      await phone.setForeground(isForeground);
      await advanceTime(50);
    }
    await advanceTime(1000);

    expect(connection.isOpen()).toBe(true);
    expect(liveSignals.getDriveStatus()).not.toBeNull();
  });

  it('uses up no reconnect attempts', async () => {
    const { phone, crane, session, advanceTime, advanceToState } = await startConnectedSite();
    crane.powerOff();
    await advanceToState('reconnecting');

    await phone.setForeground(false);
    await advanceTime(300_000);
    crane.powerOn();
    await phone.setForeground(true);
    await advanceTime(10_000);

    expect(session.getSnapshot().state).toBe('connected');
  });
});
