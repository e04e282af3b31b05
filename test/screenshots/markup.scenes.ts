import { test } from 'test/e2e/support/fixtures';
import {
  dragOnPhoto,
  openSavedPhoto,
  pinchPhoto,
  seedPhoto,
} from 'test/e2e/support/markup';
import { captureState } from './captureState';

test('markup', async ({ app }) => {
  await seedPhoto(app);
  await openSavedPhoto(app);
  await captureState(app, 'markup-no-marks');
  await dragOnPhoto(app, [0.33, 0.2], [0.67, 0.8]);
  await captureState(app, 'markup-circle');
  await app.getOption('Arrow').click();
  await app.getOption('Yellow').click();
  await dragOnPhoto(app, [0.92, 0.12], [0.7, 0.36]);
  await captureState(app, 'markup-arrow');
  await app.getOption('Rectangle').click();
  await app.getOption('Blue').click();
  await dragOnPhoto(app, [0.06, 0.6], [0.26, 0.9]);
  await captureState(app, 'markup-rectangle');
  await app.getOption('Pen').click();
  await app.getOption('White').click();
  await dragOnPhoto(app, [0.06, 0.4], [0.12, 0.15], [0.2, 0.38], [0.27, 0.12]);
  await captureState(app, 'markup-pen');
  await dragOnPhoto(app, [0.33, 0.5]);
  await captureState(app, 'markup-selected-mark');
  await pinchPhoto(app);
  await captureState(app, 'markup-zoomed');
  await app.pressButton('Show whole photo');
  await app.pressButton('Close');
  await captureState(app, 'markup-discard-changes');
  await app.pressButton('Keep editing');
  await app.setControls({ isProcessingPaused: true, isFlattenFailing: true });
  await app.pressButton('Save');
  await captureState(app, 'markup-saving');
  await app.setControls({ isProcessingPaused: false });
  await app.getButton('Try again').waitFor();
  await captureState(app, 'markup-save-failed');
});

test('recovered marks', async ({ app }) => {
  await seedPhoto(app);
  await openSavedPhoto(app);
  await dragOnPhoto(app, [0.33, 0.2], [0.67, 0.8]);
  await app.page.getByRole('img', { name: /red circle/ }).waitFor();
  await openSavedPhoto(app);
  await captureState(app, 'markup-recovered');
});

test('missing photo', async ({ app }) => {
  const photo = await seedPhoto(app);
  const { photos, stores } = app.loadContext();
  await photos.removePhotoFiles(stores.workspaces.getActive(), photo.id);
  await openSavedPhoto(app);
  await captureState(app, 'markup-missing-photo');
});
