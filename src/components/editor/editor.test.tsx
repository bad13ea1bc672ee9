import { fireEvent, screen } from 'expo-router/testing-library';

import { buildTask, TODAY } from '@dev/testing/builders';
import { listTodosOn, readTaskForm } from '@dev/testing/plannerActions';
import { advanceTime, pressControl, renderApp, typeText } from '@dev/testing/renderApp';

describe('a new to-do', () => {
  it('shows a message for an empty title', async () => {
    await renderApp({ url: '/editor' });

    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give your to-do a title.');
  });

  it('shows a message for a weekly repeat without weekdays', async () => {
    await renderApp({ url: '/editor' });
    await typeText('Title', 'Swim');
    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Wednesday');

    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one day.');
  });

  it('counts characters near the length limit', async () => {
    await renderApp({ url: '/editor' });

    await typeText('Title', 'a'.repeat(190));

    expect(screen.getByText('190/200')).toBeOnTheScreen();
  });

  it('does not apply a suggestion without a tap', async () => {
    const device = await renderApp({ url: '/editor' });
    await typeText('Title', 'tomorrow 3pm meeting');

    await pressControl('button', 'Save');

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ title: 'tomorrow 3pm meeting', dueTime: null }]);
  });

  it('is created once after a double tap on Save', async () => {
    const device = await renderApp({ url: '/editor' });
    await typeText('Title', 'Read');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('button', 'Save');

    expect(await listTodosOn(device, TODAY)).toHaveLength(1);
  });

  it('says where it went when Today does not list it', async () => {
    await renderApp({ url: '/editor' });
    await typeText('Title', 'Dentist on Friday');
    await pressControl('button', 'Due Fri');

    await pressControl('button', 'Save');

    expect(screen.getByText('Added to Friday')).toBeOnTheScreen();
  });

  it('ignores a category in its link that is not an id', async () => {
    const device = await renderApp({ url: '/editor?category=work' });
    await typeText('Title', 'Read');

    await pressControl('button', 'Save');

    const [todo] = await listTodosOn(device, TODAY);
    expect((await readTaskForm(device, todo!.taskId)).categoryId).toBeNull();
  });

  it('makes one sub-task of each pasted line', async () => {
    await renderApp({ url: '/editor' });
    await pressControl('button', 'Add sub-task');

    await typeText('Sub-task 1', 'Milk\r\nEggs\n\nBread');

    expect(screen.getAllByPlaceholderText('Sub-task').map((field) => field.props.value)).toEqual([
      'Milk',
      'Eggs',
      'Bread',
    ]);
  });

  it('adds the next sub-task on Return', async () => {
    await renderApp({ url: '/editor' });
    await pressControl('button', 'Add sub-task');
    await typeText('Sub-task 1', 'First');

    fireEvent(screen.getByLabelText('Sub-task 1'), 'submitEditing');
    await advanceTime();

    expect(screen.getByLabelText('Sub-task 2')).toBeOnTheScreen();
  });
});

describe('a stored to-do', () => {
  it('presets today when repeat is turned off', async () => {
    const task = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });
    await renderApp({ records: [task], url: `/editor?taskId=${task.id}` });

    await pressControl('radio', 'None');

    expect(screen.getByRole('button', { name: 'Due date, Today' })).toBeOnTheScreen();
  });

  it('gets its start date back when repeat is turned off and on again', async () => {
    const task = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });
    await renderApp({ records: [task], url: `/editor?taskId=${task.id}` });
    await pressControl('radio', 'None');

    await pressControl('radio', 'Daily');

    expect(screen.getByRole('button', { name: 'Start date, Mar 1' })).toBeOnTheScreen();
  });

  it('gets its past due date back when repeat is turned on and off again', async () => {
    const task = buildTask({ dueDate: '2027-03-01' });
    await renderApp({ records: [task], url: `/editor?taskId=${task.id}` });
    await pressControl('radio', 'Daily');

    await pressControl('radio', 'None');

    expect(screen.getByRole('button', { name: 'Due date, Mar 1' })).toBeOnTheScreen();
  });

  it('explains that it no longer exists', async () => {
    await renderApp({ url: '/editor?taskId=missing' });

    expect(screen.getByText('This to-do is gone')).toBeOnTheScreen();
  });
});
