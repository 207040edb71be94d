import { screen } from '@testing-library/react-native';
import {
  createContributionContext,
  listRequests,
  openContribute,
  takePhotos,
  uploadPath,
} from '../../../../test/contributionFlow';
import { fakeCamera } from '../../../../test/fakeCamera';
import { pressButton, setAppState } from '../../../../test/renderApp';

async function openCamera(options) {
  const context = await createContributionContext(options);
  await openContribute(context);
  await screen.findByRole('heading', { name: 'The front' });
  return context;
}

it('disables Submit with two photos', async () => {
  await openCamera();

  await takePhotos('Front', 'Table');

  expect(screen.getByRole('button', { name: 'Submit photos' })).toBeDisabled();
});

it('uploads each photo in the field of its step', async () => {
  const context = await openCamera();
  await takePhotos('Front', 'Table', 'Ingredients');

  await pressButton('Submit photos');
  await screen.findByLabelText('Name');

  const [{ body }] = listRequests(context, uploadPath);
  expect(['frontPhoto', 'nutritionPhoto', 'ingredientsPhoto'].map((field) => body.get(field))).toEqual([
    'file:///camera/1.jpg',
    'file:///camera/2.jpg',
    'file:///camera/3.jpg',
  ]);
});

it('uploads nothing before the user consents', async () => {
  const context = await openCamera({ settings: { photoConsentAccepted: false } });
  await takePhotos('Front', 'Table', 'Ingredients');

  await pressButton('Submit photos');

  expect(await screen.findByText(/go to an AI service/)).toBeOnTheScreen();
  expect(listRequests(context, uploadPath)).toEqual([]);
});

it('replaces the file of a retaken photo', async () => {
  const { services } = await openCamera();
  await takePhotos('Front');
  await pressButton('Front, photo taken', 'tab');

  await pressButton('Retake');
  await pressButton('Take the photo');
  await screen.findByRole('heading', { name: 'The nutrition table' });

  expect([...services.photoFiles.files.values()]).toEqual(['file:///camera/2.jpg']);
});

it('resumes at the first missing photo after a restart', async () => {
  const context = await openCamera();
  await takePhotos('Front', 'Table');

  await openContribute(context);

  expect(await screen.findByRole('heading', { name: 'The ingredients' })).toBeOnTheScreen();
});

it('takes a photo from the gallery when the camera is denied', async () => {
  fakeCamera.permission = 'denied';
  await openCamera();

  await pressButton('Choose from the gallery');

  expect(await screen.findByRole('tab', { name: 'Front, photo taken' })).toBeOnTheScreen();
});

it('reports a photo that cannot be saved', async () => {
  const { services } = await openCamera();
  services.photoFiles.savePhoto.mockRejectedValue(new Error('The disk is full.'));

  await pressButton('Take the photo');

  expect(await screen.findByText(/We could not save the photo/)).toBeOnTheScreen();
});

it('unmounts the camera in the background', async () => {
  await openCamera();

  await setAppState('background');

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

it('turns the torch off after the app was in the background', async () => {
  await openCamera();
  await pressButton('Turn on the torch');

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByTestId('camera').props.enableTorch).toBe(false);
});
