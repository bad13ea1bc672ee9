import { screen } from 'expo-router/testing-library';

import { buildTask } from '@dev/testing/builders';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';

import { CompletableTitle } from './CompletableTitle';

const records = ['08:00', '09:00', '10:00'].map((dueTime) => buildTask({ title: `At ${dueTime}`, dueTime }));

/** A row that renders again passes a new props object to its title. */
function listTitleProps() {
  return screen.UNSAFE_getAllByType(CompletableTitle).map((title) => title.props);
}

it('renders no other row when one is checked and moves to the end', async () => {
  await renderApp({ records });
  const propsBefore = listTitleProps();

  await pressControl('checkbox', 'At 08:00');
  await advanceTime(1000);

  expect(screen.getByText('2 left')).toBeOnTheScreen();
  expect(listTitleProps().filter((props) => !propsBefore.includes(props))).toEqual([
    { title: 'At 08:00', isDone: true },
  ]);
});
