import { getButton, turnToFace } from '../../dev/browser/previewPage';
import { openApp } from '../support/browser';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function dragFinger(page, start, distanceX) {
  const cdpSession = await page.context().newCDPSession(page);
  const sendTouchEvent = (type, touchPoints) =>
    cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouchEvent('touchStart', [start]);
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    await sendTouchEvent('touchMove', [{ ...start, x: start.x + fraction * distanceX }]);
  }
  return () => sendTouchEvent('touchEnd', []);
}

test('a finger on an edge turns the box to the next face', async () => {
  const page = await openApp();

  const liftFinger = await dragFinger(page, { x: 14, y: 400 }, 220);
  await liftFinger();

  await getHeading(page, 'PROJECTS').waitFor();
  expect(await getHeading(page, 'PERFORM').count()).toBe(0);
});

test('with reduced motion, the face does not move during a drag', async () => {
  const page = await openApp({ reducedMotion: 'reduce' });
  const restingBox = await getHeading(page, 'PERFORM').boundingBox();

  await dragFinger(page, { x: 14, y: 400 }, 150);
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));

  expect(await getHeading(page, 'PERFORM').boundingBox()).toEqual(restingBox);
});

test('the Enter key presses a focused step once', async () => {
  const page = await openApp();
  await turnToFace(page, 'Sampler');
  await turnToFace(page, 'Click');

  await getButton(page, 'Kick step 3, off').press('Enter');

  expect(await getButton(page, /^Kick step 3/).getAttribute('aria-label')).toBe('Kick step 3, on');
});

test('a double tap restores the default after a drag of a knob', async () => {
  const page = await openApp();
  await turnToFace(page, 'Master');
  const knob = page.getByRole('slider', { name: 'Volume' });
  await knob.hover();
  await page.mouse.down();
  await page.mouse.move(196, 600, { steps: 6 });
  await page.mouse.up();
  const draggedText = await knob.getAttribute('aria-valuetext');

  await knob.dblclick();

  expect([draggedText, await knob.getAttribute('aria-valuetext')]).toEqual([
    expect.stringMatching(/^−/),
    '0.0 dB',
  ]);
});
