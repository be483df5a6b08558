import {launchImageLibrary} from 'react-native-image-picker';

import {pickImages} from './pickImages';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const launchMock = jest.mocked(launchImageLibrary);

it('asks for downscaled, re-encoded photos up to maxCount', async () => {
  launchMock.mockResolvedValue({assets: []});

  await pickImages(3);

  expect(launchMock).toHaveBeenLastCalledWith(
    expect.objectContaining({selectionLimit: 3, maxWidth: 1920, maxHeight: 1920, quality: 0.9}),
  );
});

it('describes each asset as a file for FormData', async () => {
  const uri = 'file:///cache/court.png';
  launchMock.mockResolvedValue({assets: [{uri, fileName: 'court.png', type: 'image/png'}]});

  expect(await pickImages(1)).toEqual([{uri, file: {uri, name: 'court.png', type: 'image/png'}}]);
});

it('returns no images when the user cancels', async () => {
  launchMock.mockResolvedValue({didCancel: true});

  expect(await pickImages(1)).toEqual([]);
});

it('rejects when the picker reports an error', async () => {
  launchMock.mockResolvedValue({errorCode: 'others', errorMessage: 'Unsupported file type'});

  await expect(pickImages(1)).rejects.toThrow('Unsupported file type');
});
