import { createTestGateway, flushPromises } from '@dev/testing/push/createTestGateway';
import { buildAlarmMessage } from '@dev/testing/push/pushFactories';

import { buildNotification } from './buildNotification';

const MESSAGE = buildAlarmMessage('1');

async function subscribeToTaps({ gateway }) {
  const payloads = [];
  gateway.onOpen((payload) => payloads.push(payload));
  await flushPromises();
  return payloads;
}

it('reports a tap while the app is running', async () => {
  const phone = createTestGateway();
  const payloads = await subscribeToTaps(phone);
  phone.display.tapNotification(buildNotification(MESSAGE));
  await flushPromises();
  expect(payloads).toEqual([MESSAGE.payload]);
});

it('holds a tap until the app subscribes', async () => {
  const phone = createTestGateway();
  phone.display.tapNotification(buildNotification(MESSAGE));
  await flushPromises();
  expect(await subscribeToTaps(phone)).toEqual([MESSAGE.payload]);
});

it('reports the tap that launched the app', async () => {
  const phone = createTestGateway();
  phone.display.launchMessage = MESSAGE;
  expect(await subscribeToTaps(phone)).toEqual([MESSAGE.payload]);
});

it('reports a cold-start tap once when it also arrives as an event', async () => {
  const phone = createTestGateway();
  phone.display.launchMessage = MESSAGE;
  const payloads = await subscribeToTaps(phone);
  phone.display.tapNotification(buildNotification(MESSAGE));
  await flushPromises();
  expect(payloads).toHaveLength(1);
});

it('ignores a launch intent that is replayed after a restart', async () => {
  const phone = createTestGateway();
  phone.display.launchMessage = MESSAGE;
  await subscribeToTaps(phone);

  const restartedPhone = createTestGateway(phone);
  restartedPhone.display.launchMessage = MESSAGE;
  expect(await subscribeToTaps(restartedPhone)).toEqual([]);
});

it('does not pass a held tap to the next account', async () => {
  const phone = createTestGateway();
  phone.display.tapNotification(buildNotification(MESSAGE));
  await phone.gateway.unregister();
  expect(await subscribeToTaps(phone)).toEqual([]);
});
