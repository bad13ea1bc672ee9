import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { pressControl, renderApp } from '@dev/testing/renderApp';

it('consumes the back button', async () => {
  const remove = jest.fn();
  await renderApp();
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove });
  await pressControl('button', 'More');
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

  const isConsumed = await act(async () => handleBackPress());

  expect(isConsumed).toBe(true);
  expect(remove).toHaveBeenCalled();
});

it('moves the screen-reader focus to its title', async () => {
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  await renderApp();
  await pressControl('button', 'More');

  // Jest computes no layout, so the library never reports that the sheet has opened.
  fireEvent(screen.getByText('All to-dos'), 'change', 0);

  const [target, eventType] = sendEvent.mock.lastCall ?? [];
  expect(eventType).toBe('focus');
  expect(target).toHaveProperty('props.children', 'Today');
});
