import { Platform } from 'react-native';

type Validator = (value: unknown) => unknown;

function requireNotifeeModule(name: string): { default: Validator } {
  return jest.requireActual(`@notifee/react-native/dist/${name}`);
}

/** Notifee's own Jest mock, with the validators that the real module runs on its arguments. */
export function createNotifeeMock(): object {
  const notifeeMock = jest.requireActual('@notifee/react-native/jest-mock');
  const validateChannel = requireNotifeeModule('validators/validateAndroidChannel').default;
  const validateNotification = requireNotifeeModule('validators/validateNotification').default;
  Object.assign(notifeeMock.default, {
    displayNotification: jest.fn(async (notification) => validateNotification(notification)),
    createChannel: jest.fn(async (channel) => {
      validateChannel(channel);
      return Platform.OS === 'android' ? channel.id : '';
    }),
  });
  return notifeeMock;
}
