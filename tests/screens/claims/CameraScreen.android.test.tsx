import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { getStoredFiles, openNewClaim, selectDocumentSource } from '../../support/claimScreens';
import { pressControl } from '../../support/controls';
import { createFakeServices } from '../../support/createFakeServices';

async function openCamera(services = createFakeServices()) {
  await openNewClaim({ services });
  await selectDocumentSource(/^Take a photo/);
  return services;
}

describe('camera', () => {
  test('attaches only the retaken photo', async () => {
    const services = await openCamera();
    services.camera.takePhoto.mockResolvedValueOnce(
      services.fileStorage.createTemporaryFile('blurred photo'),
    );
    await pressControl('Take photo');
    await pressControl('Retake');
    await pressControl('Take photo');

    await pressControl('Use photo');

    await screen.findByLabelText('View receipt');
    expect(getStoredFiles(services)).toEqual(['JPEG of camera photo']);
  });

  test('turns the torch on', async () => {
    await openCamera();

    await pressControl('Turn torch on');

    expect(screen.getByTestId('camera-preview')).toHaveProp('aria-checked', true);
  });

  test('releases the camera when the app leaves the foreground', async () => {
    const services = await openCamera();
    await screen.findByTestId('camera-preview');

    await act(async () => services.appLifecycle.setState('background'));

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('starts once a blocked permission is granted in the phone’s settings', async () => {
    const services = createFakeServices();
    services.camera.requestPermission.mockResolvedValue('blocked');
    services.linkOpener.openAppSettings.mockImplementation(async () => {
      services.camera.getPermission.mockResolvedValue('granted');
      services.appLifecycle.setState('active');
    });
    await openCamera(services);

    await pressControl('Open phone settings');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('requests a denied permission again', async () => {
    const services = createFakeServices();
    services.camera.requestPermission.mockResolvedValueOnce('denied');
    await openCamera(services);

    await pressControl('Allow camera');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('explains a camera that fails to start', async () => {
    const services = createFakeServices();
    services.camera.Preview = function FailingPreview({ onError }) {
      useEffect(() => onError(), [onError]);
      return <></>;
    };

    await openCamera(services);

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
  });
});
