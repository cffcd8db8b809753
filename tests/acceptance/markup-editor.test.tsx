import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { INK_COLORS } from '@/constants/theme';
import { buildPin, buildPolyline, buildShape, buildText } from '@/dev/annotation-builders';
import { DEFAULT_JOB_ID } from '@/dev/record-builders';
import {
  EDITOR_URL,
  MARKUP_ID,
  openEditor,
  readSavedContent,
  relaunchEditor,
  saveMarkup,
} from '@/tests/support/markup-editor';
import { layOutViewport, pinchPage, sendTouch, touchPage } from '@/tests/support/page-touches';
import { advanceTime, pressControl, readStoredJob, typeText } from '@/tests/support/render-app';

const STROKE = [
  { x: 50, y: 400 },
  { x: 100, y: 440 },
  { x: 150, y: 400 },
];
const DRAFT_DELAY_MS = 5000;

/** The props object of each annotation's Path. React replaces it whenever the annotation renders. */
function getPathProps(color: string) {
  return screen
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props)
    .filter(({ stroke }) => stroke === color);
}

test('acceptance check 8: a saved arrow and pin are in the timeline, and can be edited again', async () => {
  const services = await openEditor();
  await pressControl('Arrow', 'tab');
  await touchPage({ x: 58, y: 108 }, { x: 208, y: 108 });
  await pressControl('Pin', 'tab');
  await touchPage({ x: 200, y: 300 });
  await saveMarkup();

  act(() => router.navigate(`/jobs/${DEFAULT_JOB_ID}?tab=timeline`));
  await pressControl(/^Markup, .*Level 2 plan/);
  const [markup] = (await readStoredJob(services, DEFAULT_JOB_ID)).captures;
  expect(await services.files.getFileSize(services.files.getUri(markup.flattenedImage.uri))).toBeGreaterThan(
    0,
  );
  expect(screen).toHavePathname(EDITOR_URL);
  await layOutViewport();
  await touchPage({ x: 130, y: 108 });
  await touchPage({ x: 130, y: 108 }, { x: 130, y: 130 }, { x: 130, y: 158 });
  await saveMarkup();

  expect((await readSavedContent(services)).annotations).toMatchObject([
    {
      type: 'arrow',
      points: [
        { x: 50, y: 150 },
        { x: 200, y: 150 },
      ],
    },
    { type: 'pin', number: 1 },
  ]);
});

test('field fault: a second finger 80 ms after the first leaves no stroke and no undo step', async () => {
  await openEditor();

  await sendTouch('Down', { id: 0, x: 150, y: 300 });
  await sendTouch('Move', { id: 0, x: 130, y: 300 });
  await advanceTime(80);
  await sendTouch('Down', { id: 1, x: 250, y: 300 });
  await sendTouch('Move', { id: 0, x: 80, y: 300 });
  await sendTouch('Up', { id: 1, x: 250, y: 300 });
  await sendTouch('Up', { id: 0, x: 80, y: 300 });

  expect(screen.getByText('No marks')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('drawing a stroke renders no committed annotation again', async () => {
  await openEditor({
    annotations: [buildPolyline({ color: INK_COLORS.green }), buildShape({ color: INK_COLORS.green })],
  });
  await pressControl('Pen', 'tab');
  const initialProps = getPathProps(INK_COLORS.green);

  await touchPage(...STROKE);

  expect(screen.getByText('3 marks')).toBeOnTheScreen();
  expect(getPathProps(INK_COLORS.green).map((props, index) => props === initialProps[index])).toEqual([
    true,
    true,
  ]);
});

test('a dragged annotation follows the finger while it is still down', async () => {
  await openEditor({ annotations: [buildShape({ rect: { x: 100, y: 100, width: 120, height: 120 } })] });
  await touchPage({ x: 108, y: 168 });

  await sendTouch('Down', { x: 108, y: 168 });
  await sendTouch('Move', { x: 128, y: 178 });
  await sendTouch('Move', { x: 148, y: 198 });
  await advanceTime(100);

  expect(
    getAnimatedStyle(screen.getByTestId('sliding-layer', { includeHiddenElements: true })).transform,
  ).toEqual([{ translateX: 40 }, { translateY: 30 }]);
});

test('a stroke shows while the finger is still down', async () => {
  await openEditor();

  await sendTouch('Down', { x: 108, y: 108 });
  await sendTouch('Move', { x: 148, y: 108 });
  await advanceTime(100);

  const [{ jestAnimatedProps }] = getPathProps(INK_COLORS.red);
  expect(jestAnimatedProps.value.d).toMatch(/^M100 100.* 120 100$/);
});

test('dragging one annotation renders no other annotation again', async () => {
  const pin = buildPin({ position: { x: 200, y: 450 } });
  await openEditor({ annotations: [buildShape({ color: INK_COLORS.green }), pin] });
  await touchPage({ x: 208, y: 440 });
  const [initialProps] = getPathProps(INK_COLORS.green);

  await touchPage({ x: 208, y: 440 }, { x: 230, y: 460 }, { x: 260, y: 480 });

  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  expect(getPathProps(INK_COLORS.green)[0]).toBe(initialProps);
});

test('annotations outside the zoomed view are not drawn', async () => {
  const rect = { x: 0, y: 0, width: 20, height: 20 };
  await openEditor({
    annotations: [buildShape({ color: INK_COLORS.green, rect }), buildPolyline({ points: STROKE })],
  });

  await pinchPage({ x: 100, y: 420 }, 4);

  expect(getPathProps(INK_COLORS.green)).toEqual([]);
});

test('the magnifier shows while a pin is held, and goes when it is placed', async () => {
  await openEditor();
  await pressControl('Pin', 'tab');
  const findMagnifier = () => screen.queryByTestId('magnifier', { includeHiddenElements: true });

  await sendTouch('Down', { x: 200, y: 300 });
  await advanceTime(200);
  expect(findMagnifier()).not.toBeNull();

  await sendTouch('Up', { x: 200, y: 300 });
  expect(findMagnifier()).toBeNull();
});

test('the magnifier shows while a handle is dragged', async () => {
  await openEditor({ annotations: [buildPolyline()] });
  await touchPage({ x: 208, y: 108 });

  await sendTouch('Down', { x: 308, y: 108 });
  await sendTouch('Move', { x: 308, y: 208 });
  await advanceTime(200);

  expect(screen.queryByTestId('magnifier', { includeHiddenElements: true })).not.toBeNull();
});

test('the phone can rotate while the editor is open', async () => {
  const services = await openEditor();

  expect(services.display.holdCounts.allowLandscape).toBe(1);
});

test('tapping text with the text tool edits it', async () => {
  const services = await openEditor({ annotations: [buildText({ text: 'Old' })] });
  await pressControl('Text', 'tab');

  await touchPage({ x: 120, y: 120 });
  await typeText('Text on the drawing', 'First line\nSecond line');
  await pressControl('Done');
  await saveMarkup();

  expect((await readSavedContent(services)).annotations).toMatchObject([{ text: 'First line\nSecond line' }]);
});

test('the colour of a tool is remembered after a restart', async () => {
  const services = await openEditor({ annotations: [] });
  await pressControl('Purple', 'radio');

  await relaunchEditor(services);

  expect(screen.getByRole('radio', { name: 'Purple' })).toBeChecked();
});

test('the list of marks selects one', async () => {
  await openEditor({ annotations: [buildPolyline(), buildPin({ note: 'Wall rack' })] });

  await pressControl('All marks');
  await pressControl('Pin 1, Red, top left · Wall rack');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Details' })).toBeOnTheScreen();
});

test('the list of marks deletes one', async () => {
  await openEditor({ annotations: [buildPolyline(), buildPin()] });

  await pressControl('All marks');
  await pressControl('Delete Arrow');
  await pressControl('Done');

  expect(screen.getByText('1 mark')).toBeOnTheScreen();
});

test('a length that cannot be read gets a message and sets no scale', async () => {
  const services = await openEditor();
  await pressControl('Cable', 'tab');
  await pressControl('Set scale');
  await touchPage({ x: 100, y: 300 });
  await touchPage({ x: 300, y: 300 });

  await typeText('Real length', 'about twelve');
  await pressControl('Set scale');

  expect(screen.getByText(/That isn’t a length/)).toBeOnTheScreen();
  await advanceTime(DRAFT_DELAY_MS);
  expect((await readStoredJob(services, DEFAULT_JOB_ID)).markupDrafts).toEqual([]);
});

test('closing without changes asks nothing', async () => {
  await openEditor({ annotations: [buildPin()] });

  await pressControl('Close');

  expect(screen).not.toHavePathname(EDITOR_URL);
});

test('closing with changes can save them', async () => {
  const services = await openEditor();
  await touchPage(...STROKE);

  await pressControl('Close');
  await saveMarkup();

  expect((await readSavedContent(services)).annotations).toHaveLength(1);
  expect(screen).not.toHavePathname(EDITOR_URL);
});

test('closing with changes can discard them, with their draft', async () => {
  const services = await openEditor();
  await touchPage(...STROKE);
  await advanceTime(DRAFT_DELAY_MS);

  await pressControl('Close');
  await pressControl('Discard');
  await advanceTime(DRAFT_DELAY_MS);

  expect(await readStoredJob(services, DEFAULT_JOB_ID)).toMatchObject({ captures: [], markupDrafts: [] });
  expect(screen).not.toHavePathname(EDITOR_URL);
});

test('undoing every change removes the draft', async () => {
  const services = await openEditor();
  await touchPage(...STROKE);
  await advanceTime(DRAFT_DELAY_MS);
  expect((await readStoredJob(services, DEFAULT_JOB_ID)).markupDrafts).toMatchObject([{ id: MARKUP_ID }]);

  await pressControl('Undo');
  await advanceTime(DRAFT_DELAY_MS);

  expect((await readStoredJob(services, DEFAULT_JOB_ID)).markupDrafts).toEqual([]);
});

test('Save includes a cable run that was not finished', async () => {
  const services = await openEditor();
  await pressControl('Cable', 'tab');
  await touchPage({ x: 100, y: 300 });
  await touchPage({ x: 300, y: 300 });

  await saveMarkup();

  expect((await readSavedContent(services)).annotations).toMatchObject([{ type: 'cable_run' }]);
});

test('a cable run that was not finished comes back after a restart', async () => {
  const services = await openEditor();
  await pressControl('Cable', 'tab');
  await touchPage({ x: 100, y: 300 });
  await touchPage({ x: 300, y: 300 });
  await advanceTime(DRAFT_DELAY_MS);

  await relaunchEditor(services);

  expect(screen.getByText('1 mark')).toBeOnTheScreen();
});

test('cancelling the only cable run removes the draft', async () => {
  const services = await openEditor();
  await pressControl('Cable', 'tab');
  await touchPage({ x: 100, y: 300 });
  await touchPage({ x: 300, y: 300 });
  await advanceTime(DRAFT_DELAY_MS);

  await pressControl('Cancel run');
  await advanceTime(DRAFT_DELAY_MS);

  expect((await readStoredJob(services, DEFAULT_JOB_ID)).markupDrafts).toEqual([]);
});

test('Save on a new markup without marks says what to do', async () => {
  await openEditor();

  await pressControl('Save');

  expect(screen.getByText(/Add a mark first/)).toBeOnTheScreen();
});

test('a failed save keeps the editor open with its marks, and the previous version whole', async () => {
  const pin = buildPin();
  const services = await openEditor({ annotations: [pin] });
  await pressControl('Pen', 'tab');
  await touchPage(...STROKE);
  services.settings.storageWrites = 'fail';

  await saveMarkup();

  expect(screen.getByText(/Your marks are still here/)).toBeOnTheScreen();
  expect(screen.getByText('2 marks')).toBeOnTheScreen();
  expect((await readSavedContent(services)).annotations).toEqual([pin]);
});

test('Save without changes leaves the markup as it was', async () => {
  const services = await openEditor({ annotations: [buildPin()] });
  const record = await readStoredJob(services, DEFAULT_JOB_ID);

  await saveMarkup();

  expect(await readStoredJob(services, DEFAULT_JOB_ID)).toEqual(record);
  expect(screen).not.toHavePathname(EDITOR_URL);
});

test('Save without changes replaces a flattened image that is missing', async () => {
  const services = await openEditor({ annotations: [buildPin()] });
  const readImageUri = async () =>
    services.files.getUri((await readStoredJob(services, DEFAULT_JOB_ID)).captures[0].flattenedImage.uri);
  await services.files.deleteFile(await readImageUri());

  await saveMarkup();

  expect(await services.files.getFileSize(await readImageUri())).toBeGreaterThan(0);
});
