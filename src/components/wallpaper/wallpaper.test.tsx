import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { DataRecord } from '@/types/records';
import { buildCategory, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { ignoreNextWarning } from '@dev/testing/console';
import { createMemoryPhotoLibrary } from '@dev/testing/memoryPhotoLibrary';
import { advanceTime, pressControl, renderApp, renderRoutes, setAppState } from '@dev/testing/renderApp';

const HIDDEN = { includeHiddenElements: true };

async function openMaker(records: DataRecord[] = [buildTask()]) {
  const photoLibrary = createMemoryPhotoLibrary();
  const device = await renderApp({ url: '/wallpaper', records, adapters: { photoLibrary } });
  async function relaunchApp() {
    screen.unmount();
    await renderRoutes(device.adapters, '/wallpaper');
  }
  return { photoLibrary, device, relaunchApp };
}

function getCaptureView() {
  return within(screen.getByTestId('wallpaper-capture-view', HIDDEN));
}

async function emitPhotoEvent(eventName: 'display' | 'error') {
  fireEvent(getCaptureView().getByTestId('wallpaper-photo', HIDDEN), eventName, { nativeEvent: {} });
  await advanceTime();
}

async function choosePhoto(buttonName = 'Choose photo') {
  await pressControl('button', buttonName);
  await emitPhotoEvent('display');
}

describe('Wallpaper preview', () => {
  it('lists the open to-dos due today in the order of Today', async () => {
    const category = buildCategory();
    await openMaker([
      category,
      buildTask({ title: 'No category' }),
      buildTask({ title: 'Evening', categoryId: category.id, dueTime: '19:00' }),
      buildTask({ title: 'Morning', categoryId: category.id, dueTime: '07:00', recurrence: 'daily' }),
      buildTask({ title: 'Done', completedAt: buildTimestamp(TODAY) }),
      buildTask({ title: 'Overdue', dueDate: '2027-03-09' }),
      buildTask({ title: 'Tomorrow', dueDate: '2027-03-11' }),
    ]);

    expect(screen.getByLabelText('Wallpaper preview: Morning, Evening, No category')).toBeOnTheScreen();
  });

  it('offers to add a to-do when nothing is due', async () => {
    await openMaker([]);

    await pressControl('button', 'Add');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('ignores the text size of the system in the saved image', async () => {
    await openMaker([buildTask({ dueTime: '15:00' })]);

    const texts = getCaptureView().getAllByText(/./, HIDDEN);

    expect(texts.map((text) => text.props.allowFontScaling)).toEqual([false, false, false, false]);
  });

  it('remembers the photo, position and dim level after a relaunch', async () => {
    const { relaunchApp } = await openMaker();
    await choosePhoto();
    await pressControl('radio', 'Bottom');
    fireEvent(screen.getByLabelText('Dim'), 'valueChange', 60);
    await advanceTime();

    await relaunchApp();

    expect(screen.getByRole('radio', { name: 'Your photo' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Bottom' })).toBeChecked();
    expect(screen.getByLabelText('Dim')).toHaveAccessibilityValue({ text: '60%' });
  });

  it('shows the default gradient after the system empties the cache', async () => {
    const { photoLibrary, relaunchApp } = await openMaker();
    await choosePhoto();
    photoLibrary.cachedUris.clear();

    await relaunchApp();

    expect(screen.getByRole('radio', { name: 'Dusk' })).toBeChecked();
  });
});

describe('Wallpaper photo', () => {
  it('keeps only the latest photo, cropped to the pixels of the screen', async () => {
    const { photoLibrary } = await openMaker();
    await choosePhoto();

    await choosePhoto('Change photo');

    expect([...photoLibrary.cachedUris]).toEqual(['file:///cache/picked-2-1170x2532.jpg']);
  });

  it('keeps the previous photo when the new choice cannot be stored', async () => {
    ignoreNextWarning();
    const { photoLibrary, device } = await openMaker();
    await choosePhoto();
    device.setDatabaseFault('write');

    await choosePhoto('Change photo');

    expect(photoLibrary.cachedUris).toContain('file:///cache/picked-1-1170x2532.jpg');
  });

  it('changes nothing when the picker is cancelled', async () => {
    const { photoLibrary } = await openMaker();
    await pressControl('radio', 'Ocean');
    jest.spyOn(photoLibrary, 'pickPhoto').mockResolvedValue(null);

    await pressControl('button', 'Choose photo');

    expect(screen.getByRole('radio', { name: 'Ocean' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Save to Photos' })).not.toBeBusy();
  });

  it('reports an unreadable photo and keeps the previous one', async () => {
    ignoreNextWarning();
    const { photoLibrary } = await openMaker();
    await choosePhoto();
    jest.spyOn(photoLibrary, 'cropPhoto').mockRejectedValue(new Error('Decoding failed'));

    await pressControl('button', 'Change photo');

    expect(screen.getByText('Couldn’t open that photo')).toBeOnTheScreen();
    expect([...photoLibrary.cachedUris]).toEqual(['file:///cache/picked-1-1170x2532.jpg']);
  });

  it('discards a photo that fails to display', async () => {
    await openMaker();
    await pressControl('button', 'Choose photo');

    await emitPhotoEvent('error');

    expect(screen.getByText('Couldn’t open that photo')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dusk' })).toBeChecked();
  });

  it('does not capture until the photo is displayed', async () => {
    const { photoLibrary } = await openMaker();
    await pressControl('button', 'Choose photo');

    await pressControl('button', 'Opening photo…');

    expect(photoLibrary.savedSizes).toEqual([]);
  });

  it('waits for the photo again after a gradient was selected', async () => {
    await openMaker();
    await choosePhoto();
    await pressControl('radio', 'Ocean');

    await pressControl('radio', 'Your photo');

    expect(screen.getByRole('button', { name: 'Opening photo…' })).toBeBusy();
  });
});

describe('Wallpaper saving', () => {
  it('saves one image at the size of the screen on a double tap', async () => {
    const { photoLibrary } = await openMaker();
    await choosePhoto();

    fireEvent.press(screen.getByRole('button', { name: 'Save to Photos' }));
    await pressControl('button', 'Saving…');

    expect(photoLibrary.savedSizes).toEqual([{ width: 390, height: 844, scale: 3 }]);
  });

  it('explains how to set the saved image as the lock screen', async () => {
    await openMaker();

    await pressControl('button', 'Save to Photos');

    expect(screen.getByText(/as wallpaper/i)).toBeOnTheScreen();
  });

  it('saves on Retry after a failure', async () => {
    ignoreNextWarning();
    const { photoLibrary } = await openMaker();
    jest.spyOn(photoLibrary, 'saveViewImage').mockRejectedValueOnce(new Error('No space left on device'));
    await pressControl('button', 'Save to Photos');

    await pressControl('button', 'Retry');

    expect(photoLibrary.savedSizes).toHaveLength(1);
  });
});

describe('Wallpaper permission denied', () => {
  async function denySave() {
    const { photoLibrary } = await openMaker();
    photoLibrary.isSavePermitted = false;
    await choosePhoto();
    await pressControl('button', 'Save to Photos');
    return photoLibrary;
  }

  it('opens the system settings', async () => {
    const openSettings = jest.spyOn(await denySave(), 'openPermissionSettings');

    await pressControl('button', 'Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps the explanation when the user returns without granting it', async () => {
    await denySave();

    await setAppState('active');

    expect(screen.getByText('Dayhue can’t save to your photos')).toBeOnTheScreen();
  });

  it('shows the chosen photo when the user returns after granting it', async () => {
    const photoLibrary = await denySave();
    photoLibrary.isSavePermitted = true;

    await setAppState('active');

    expect(screen.getByRole('radio', { name: 'Your photo' })).toBeChecked();
  });

  it('returns to the preview on Not now', async () => {
    await denySave();

    await pressControl('button', 'Not now');

    expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeOnTheScreen();
  });
});
