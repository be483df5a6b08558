import {render} from '@testing-library/react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {QrCamera} from './QrCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderCamera(device: object | undefined, props = {}) {
  const onScan = jest.fn();
  jest.clearAllMocks();
  jest.mocked(useCameraDevice).mockReturnValue(device);
  await render(<QrCamera isActive isTorchOn onScan={onScan} onError={jest.fn()} {...props} />);
  return {
    onScan,
    cameraProps: jest.mocked(Camera).mock.lastCall?.[0],
    reportBarcodes: jest.mocked(useBarcodeScannerOutput).mock.lastCall[0].onBarcodeScanned,
  };
}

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

it.each([
  [true, true, 'on'],
  [false, true, undefined],
  [true, false, undefined],
])(
  'with hasTorch %p and isActive %p, sets the torch mode %p',
  async (hasTorch, isActive, expected) => {
    const {cameraProps} = await renderCamera({hasTorch}, {isActive});

    expect(cameraProps).toMatchObject({isActive, torchMode: expected});
  },
);

it('renders no camera on a phone without one', async () => {
  const {cameraProps} = await renderCamera(undefined);

  expect(cameraProps).toBeUndefined();
});
