import { createErrorResponse } from '@dev/standInApi/route';
import { createTestGateway, flushPromises } from '@dev/testing/push/createTestGateway';
import { buildAlarmMessage } from '@dev/testing/push/pushFactories';

const ACK_ROUTE = 'POST /push/messages/:id/ack';
const SERVER_ERROR = createErrorResponse(503, 'database_unavailable');

async function connectPhone() {
  const phone = createTestGateway();
  await phone.connect();
  return phone;
}

function buildVibrationMessages(count) {
  return Array.from({ length: count }, (_, index) =>
    buildAlarmMessage(`vibration-${index}`, {
      type: 'vibration',
      ts: new Date(Date.now() + index * 5_000).toISOString(),
    }),
  );
}

it('displays and acknowledges a signalled message', async () => {
  const phone = await connectPhone();
  await phone.pushMessages(buildAlarmMessage('1'));
  expect(phone.getSoundedIds()).toEqual(['1']);
  expect(phone.api.state.pushMessages).toEqual([]);
});

it('reports a displayed payload to onReceive', async () => {
  const phone = await connectPhone();
  const listener = jest.fn();
  phone.gateway.onReceive(listener);
  await phone.pushMessages(buildAlarmMessage('1'));
  expect(listener.mock.calls).toEqual([[buildAlarmMessage('1').payload]]);
});

it('sounds once when a signal, a foreground change and the background task coincide', async () => {
  const phone = await connectPhone();
  await Promise.all([
    phone.pushMessages(buildAlarmMessage('1')),
    phone.setAppState('active'),
    phone.gateway.resumeDelivery(),
  ]);
  expect(phone.getSoundedIds()).toEqual(['1']);
});

it('delivers a message that is signalled during a fetch', async () => {
  const phone = await connectPhone();
  phone.api.delaysMs.set('GET /push/messages', 500);
  await phone.pushMessages();
  await phone.pushMessages(buildAlarmMessage('1'));
  await jest.advanceTimersByTimeAsync(1_000);
  expect(phone.getSoundedIds()).toEqual(['1']);
});

describe('redelivery', () => {
  it('repeats a lost acknowledgement without sounding again', async () => {
    const phone = await connectPhone();
    phone.api.overrides.set(ACK_ROUTE, SERVER_ERROR);
    await phone.pushMessages(buildAlarmMessage('1'));
    phone.api.overrides.clear();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.getSoundedIds()).toEqual(['1']);
    expect(phone.api.state.pushMessages).toEqual([]);
  });

  it('does not sound again after a restart', async () => {
    const phone = await connectPhone();
    phone.api.overrides.set(ACK_ROUTE, SERVER_ERROR);
    await phone.pushMessages(buildAlarmMessage('1'));
    phone.api.overrides.clear();

    const restartedPhone = createTestGateway(phone);
    await restartedPhone.connect();
    expect(restartedPhone.getSoundedIds()).toEqual([]);
    expect(phone.api.state.pushMessages).toEqual([]);
  });
});

describe('failures', () => {
  it('retries a failed display', async () => {
    const phone = await connectPhone();
    jest.spyOn(phone.display, 'displayNotification').mockRejectedValueOnce(new Error('failed'));
    await phone.pushMessages(buildAlarmMessage('1'));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.getSoundedIds()).toEqual(['1']);
  });

  it('displays the other messages when one display fails', async () => {
    const phone = await connectPhone();
    jest.spyOn(phone.display, 'displayNotification').mockRejectedValueOnce(new Error('failed'));
    await phone.pushMessages(buildAlarmMessage('1', { type: 'offline' }), buildAlarmMessage('2'));
    expect(phone.getSoundedIds()).toEqual(['2']);
    expect(phone.api.state.pushMessages).toMatchObject([{ id: '1' }]);
  });

  it('keeps a message queued until notifications are allowed', async () => {
    const phone = await connectPhone();
    phone.alertSettings.status.permission = 'blocked';
    await phone.pushMessages(buildAlarmMessage('1'));
    phone.alertSettings.status.permission = 'granted';
    await phone.setAppState('active');
    expect(phone.getSoundedIds()).toEqual(['1']);
  });

  it('fetches a full page once while notifications are blocked', async () => {
    const phone = await connectPhone();
    phone.alertSettings.status.permission = 'blocked';
    const fetchCount = phone.api.getRequests('GET /push/messages').length;
    await phone.pushMessages(...buildVibrationMessages(100));
    expect(phone.api.getRequests('GET /push/messages')).toHaveLength(fetchCount + 1);
  });

  it('retries a failed fetch on a heartbeat, without a timer', async () => {
    const phone = await connectPhone();
    phone.api.isReachable = false;
    await phone.pushMessages(buildAlarmMessage('1'));
    phone.api.isReachable = true;
    phone.sockets[0].emitEvent('heartbeat');
    await flushPromises();
    expect(phone.getSoundedIds()).toEqual(['1']);
  });

  it.each([
    ['kind', { id: '1', payload: { kind: 'geofence' } }],
    ['alarm type', buildAlarmMessage('1', { type: 'tilt' })],
  ])('is not held up by an unknown %s', async (_name, unknownMessage) => {
    const phone = await connectPhone();
    await phone.pushMessages(unknownMessage, buildAlarmMessage('2'));
    expect(phone.display.notifications).toHaveLength(2);
    expect(phone.api.state.pushMessages).toEqual([]);
  });

  it('delivers when the storage is full', async () => {
    const phone = await connectPhone();
    jest.spyOn(phone.cacheStorage, 'setItem').mockRejectedValue(new Error('disk full'));
    await phone.pushMessages(buildAlarmMessage('1'));
    expect(phone.getSoundedIds()).toEqual(['1']);
    expect(phone.api.state.pushMessages).toEqual([]);
  });

  it('delivers when the background service cannot start', async () => {
    const phone = createTestGateway();
    phone.backgroundDelivery.start.mockRejectedValue(new Error('start not allowed'));
    await phone.connect();
    await phone.pushMessages(buildAlarmMessage('1'));
    expect(phone.getSoundedIds()).toEqual(['1']);
  });
});

describe('repeated alarms', () => {
  it('replaces the notification of the same device and type, and sounds again', async () => {
    const phone = await connectPhone();
    await phone.pushMessages(buildAlarmMessage('1'));
    await phone.pushMessages(buildAlarmMessage('2'));
    expect(phone.getSoundedIds()).toEqual(['1', '2']);
    expect(phone.display.notifications).toMatchObject([{ message: { id: '2' } }]);
  });

  it('keeps a notification for each device', async () => {
    const phone = await connectPhone();
    await phone.pushMessages(
      buildAlarmMessage('1'),
      buildAlarmMessage('2', { imei: '990000000001026' }),
    );
    expect(phone.display.notifications).toHaveLength(2);
  });

  it('sounds only the newest alarm of a backlog, whatever its order', async () => {
    const phone = await connectPhone();
    await phone.pushMessages(...buildVibrationMessages(3).reverse());
    expect(phone.getSoundedIds()).toEqual(['vibration-2']);
    expect(phone.api.state.pushMessages).toEqual([]);
  });

  it('shows two notifications for 120 vibrations followed by a wire cut', async () => {
    const phone = await connectPhone();
    await phone.pushMessages(...buildVibrationMessages(120), buildAlarmMessage('wire-cut'));
    expect(phone.display.notifications.map(({ message }) => message.id)).toEqual([
      'wire-cut',
      'vibration-119',
    ]);
  });
});
