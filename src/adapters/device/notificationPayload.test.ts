import { Platform } from 'react-native';
import { EventType } from 'react-native-notify-kit';

import { decodeEvent, decodeNotification, encodeNotification } from './notificationPayload';

const reminder = {
  id: 'reminder-gym-2027-03-01',
  taskId: 'gym',
  date: '2027-03-01',
  dueTime: '18:00',
  alertAt: '2027-03-01T17:00:00.000Z',
  title: 'Fix the <b> tag',
  body: 'Due at 18:00 · R&D',
  colorHex: '#1F9D55',
};

afterEach(() => jest.restoreAllMocks());

describe('encodeNotification', () => {
  it.each([
    ['android', { title: 'Fix the &lt;b&gt; tag', body: 'Due at 18:00 · R&amp;D' }],
    ['ios', { title: 'Fix the <b> tag', body: 'Due at 18:00 · R&D' }],
  ] as const)('shows markup as text on %s', (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(encodeNotification(reminder)).toMatchObject(expected);
  });
});

describe('decodeNotification', () => {
  it('returns the unescaped reminder on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(decodeNotification(encodeNotification(reminder))).toEqual(reminder);
  });

  it('ignores a notification that is not a reminder', () => {
    expect(decodeNotification({ id: '0', data: {} })).toBeUndefined();
  });
});

describe('decodeEvent', () => {
  const notification = encodeNotification(reminder);

  it.each([
    ['press', EventType.PRESS, notification.android?.pressAction ?? undefined],
    ['done', EventType.ACTION_PRESS, notification.android?.actions?.[0]?.pressAction],
    ['delivery', EventType.DELIVERED, undefined],
  ])('recognizes a %s event', (expectedType, type, pressAction) => {
    expect(decodeEvent({ type, detail: { notification, pressAction } })?.type).toBe(expectedType);
  });

  it.each([
    ['a dismissal', EventType.DISMISSED],
    ['a launch without a press action', EventType.PRESS],
  ])('ignores %s', (_description, type) => {
    expect(decodeEvent({ type, detail: { notification } })).toBeUndefined();
  });
});
