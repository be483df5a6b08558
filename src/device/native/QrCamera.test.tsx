import {act, render} from '@testing-library/react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {QrCamera} from './QrCamera';

const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(({ref}) => {
    ref.current = {controller: {setTorchMode: mockSetTorchMode}};
    return null;
  }),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderCamera(device: object | undefined) {
  const callbacks = {onScan: jest.fn(), onError: jest.fn()};
  jest.mocked(useCameraDevice).mockReturnValue(device);
  await render(<QrCamera isActive isTorchOn {...callbacks} />);
  return {
    ...callbacks,
    reportBarcodes: jest.mocked(useBarcodeScannerOutput).mock.lastCall[0].onBarcodeScanned,
  };
}

function sendCameraEvent(eventName: 'onStarted' | 'onStopped') {
  return act(() => jest.mocked(Camera).mock.lastCall[0][eventName]());
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSetTorchMode.mockResolvedValue(undefined);
});

it('reports the text of a QR code', async () => {
  const {onScan, reportBarcodes} = await renderCamera({hasTorch: true});

  reportBarcodes([{rawValue: '1.booking.signature'}]);

  expect(onScan).toHaveBeenCalledWith('1.booking.signature');
});

it.each([[[]], [[{rawValue: undefined}]]])(
  'ignores a frame with the barcodes %j',
  async barcodes => {
    const {onScan, reportBarcodes} = await renderCamera({hasTorch: true});

    reportBarcodes(barcodes);

    expect(onScan).not.toHaveBeenCalled();
  },
);

it('sets no torch mode before the camera has started', async () => {
  await renderCamera({hasTorch: true});

  expect(mockSetTorchMode).not.toHaveBeenCalled();
});

it('sets the torch mode each time the camera starts', async () => {
  await renderCamera({hasTorch: true});

  await sendCameraEvent('onStarted');
  await sendCameraEvent('onStopped');
  await sendCameraEvent('onStarted');

  expect(mockSetTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

it('sets no torch mode on a camera without a torch', async () => {
  await renderCamera({hasTorch: false});

  await sendCameraEvent('onStarted');

  expect(mockSetTorchMode).not.toHaveBeenCalled();
});

it('does not report a rejected torch mode as a camera failure', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('Camera is not active.'));
  const {onError} = await renderCamera({hasTorch: true});

  await sendCameraEvent('onStarted');

  expect(onError).not.toHaveBeenCalled();
});

it('renders no camera on a phone without one', async () => {
  await renderCamera(undefined);

  expect(Camera).not.toHaveBeenCalled();
});
