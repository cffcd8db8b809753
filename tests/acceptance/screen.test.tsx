import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { FormScrollView } from '@/components/ui/form-scroll-view';
import { createFakeServices } from '@/dev/fake-services';
import { buildJobRecord, buildPhoto, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { buildPickedPhoto } from '@/tests/support/photo-fixtures';
import { advanceTime, pressControl, renderApp } from '@/tests/support/render-app';

const JOB_URL = `/jobs/${DEFAULT_JOB_ID}`;
const record = buildJobRecord({ captures: [buildPhoto({ id: 'photo' })] });

/** Whether an edge swipe can pop the screen that shows `element`, or the job's whole stack. */
function canSwipeBack(element) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    const { descriptor } = ancestor.props;
    if (descriptor?.route.name.startsWith('jobs/')) return descriptor.options.gestureEnabled !== false;
  }
  throw new Error('element is not inside the stack of a job');
}

describe('going back', () => {
  test('a double tap on Back pops one screen', async () => {
    await renderApp({ records: [record] });
    await pressControl(/^Level 2/);
    await pressControl(/^Photo, /);
    // The popped screen takes touches until it has slid away, but leaves the test tree at once.
    const { onPress } = screen
      .UNSAFE_getAllByProps({ icon: 'chevron-left', accessibilityLabel: 'Back' })
      .at(-1).props;

    for (const tap of [onPress, onPress]) {
      act(() => tap());
      await advanceTime(0);
    }

    expect(screen).toHavePathname(JOB_URL);
  });

  test('an open sheet turns off the edge swipe, which would discard its text', async () => {
    await renderApp({ url: `${JOB_URL}?tab=work-items`, records: [record] });

    await pressControl('New work item');

    expect(canSwipeBack(screen.getByLabelText('Name'))).toBe(false);
  });

  test('the edge swipe returns when the sheet closes', async () => {
    await renderApp({ url: `${JOB_URL}?tab=work-items`, records: [record] });
    await pressControl('New work item');

    await pressControl('Close New work item');

    expect(canSwipeBack(screen.getByText('Sign & export'))).toBe(true);
  });

  test('the photo viewer keeps the edge swipe off after a sheet closes', async () => {
    await renderApp({ url: `${JOB_URL}/photo/photo`, records: [record] });
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(canSwipeBack(screen.getByText('Photo 1 of 1'))).toBe(false);
  });
});

test('a focused field is kept above a footer that large text has made taller', async () => {
  const services = createFakeServices();
  services.photoPicker.queuedPhotos.push(buildPickedPhoto());
  await renderApp({ url: `${JOB_URL}/photos`, records: [record], services });
  const height = 160;

  fireEvent(await screen.findByText('Take photo'), 'layout', { nativeEvent: { layout: { height } } });

  const scrollView = screen.UNSAFE_getByType(FormScrollView).findByType(ScrollView);
  expect(scrollView.props.bottomOffset).toBeGreaterThan(height);
});

test('a job whose read fails can be opened on another try', async () => {
  const services = await renderApp({ records: [record] });
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await pressControl(/^Level 2/);

  await pressControl('Try again');

  expect(await screen.findByText('Sign & export')).toBeOnTheScreen();
});

test('the timeout of a snackbar does not restart on the next screen', async () => {
  await renderApp({ url: JOB_URL, records: [record] });
  await pressControl('Job options');
  await pressControl('Delete job');
  await pressControl('Delete job');
  await advanceTime(2000);

  await pressControl('Settings');
  expect(screen.getByText('Job deleted')).toBeOnTheScreen();
  await advanceTime(2000);

  expect(screen.queryByText('Job deleted')).toBeNull();
});
