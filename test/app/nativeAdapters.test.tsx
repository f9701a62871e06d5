import ImageResizer from '@bam.tech/react-native-image-resizer';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Printer from 'react-native-print';
import { onConnectionChange } from '../../src/device/native/connection';
import { DatePicker } from '../../src/device/native/DatePicker';
import { keychain } from '../../src/device/native/keychain';
import { photos } from '../../src/device/native/photos';
import { print } from '../../src/device/native/print';
import { signInWithProvider } from '../../src/device/native/providerSignIn';
import { share } from '../../src/device/native/share';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-config', () => ({ APP_ID: 'com.saturhaul.app.staging' }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-print', () => ({ print: jest.fn() }));

describe('photos', () => {
  test('are shrunk to 1600 px JPEGs without metadata, and unreadable files are counted', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a.heic' }, { uri: 'broken' }, {}] });
    ImageResizer.createResizedImage
      .mockResolvedValueOnce({ uri: 'a.jpg' })
      .mockRejectedValueOnce(new Error('Not a picture'));

    expect(await photos.pick('library')).toEqual({ uris: ['a.jpg'], unusable: 2 });
    const [uri, width, height, format, , , , keepMeta] =
      ImageResizer.createResizedImage.mock.calls[0];
    expect([uri, width, height, format, keepMeta]).toEqual(['a.heic', 1600, 1600, 'JPEG', false]);
  });

  test('cancelling gives none, and a camera that fails rejects', async () => {
    launchCamera
      .mockResolvedValueOnce({ didCancel: true })
      .mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
    expect(await photos.pick('camera')).toEqual({ uris: [], unusable: 0 });
    await expect(photos.pick('camera')).rejects.toThrow('camera_unavailable');
  });
});

describe('provider sign-in', () => {
  const provider = { name: 'Example', issuer: 'https://id.example', clientId: 'app' };

  test("sends the server's nonce and this build's redirect", async () => {
    authorize.mockResolvedValue({ idToken: 'id-token' });
    expect(await signInWithProvider(provider, 'once')).toBe('id-token');
    expect(authorize).toHaveBeenCalledWith({
      issuer: 'https://id.example',
      clientId: 'app',
      redirectUrl: 'com.saturhaul.app.staging:/oauthredirect',
      scopes: ['openid', 'email'],
      additionalParameters: { nonce: 'once' },
    });
  });

  test.each([
    ['authentication_failed', 'Not completed. (org.openid.appauth.general error -3.)'],
    ['authentication_error', 'User cancelled flow'],
    ['access_denied', 'The user said no.'],
  ])('takes %s, "%s", as backing out', async (code, message) => {
    authorize.mockRejectedValue({ code, message });
    expect(await signInWithProvider(provider, 'once')).toBeNull();
  });

  test('passes any other failure on', async () => {
    authorize.mockRejectedValue(new Error('(org.openid.appauth.general error -5.)'));
    await expect(signInWithProvider(provider, 'once')).rejects.toThrow('error -5');
  });
});

describe('the date picker', () => {
  const picker = props => (
    <DatePicker title="Opens" confirmLabel="Done" cancelLabel="Cancel" {...props} />
  );
  const system = () => screen.UNSAFE_getByType('SystemPicker').props;

  test('on iOS picks only when Done is pressed', () => {
    Platform.OS = 'ios';
    const onPick = jest.fn();
    render(picker({ mode: 'time', value: '08:30', onPick }));
    expect(system().value.toTimeString()).toMatch(/^08:30/);

    act(() => system().onValueChange({}, new Date(2025, 0, 15, 13, 5)));
    expect(onPick).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Done'));
    expect(onPick).toHaveBeenCalledWith('13:05');
  });

  test('on Android is not reopened when its screen renders again', () => {
    Platform.OS = 'android';
    const onPick = jest.fn();
    const date = { mode: 'date', value: '2030-06-01' };
    render(picker({ ...date, onPick: jest.fn(), onCancel: jest.fn() }));
    const { value, onValueChange, onDismiss } = system();
    expect(value.toDateString()).toBe('Sat Jun 01 2030');

    screen.update(picker({ ...date, onPick, onCancel: jest.fn() }));
    expect(system()).toMatchObject({ value, onValueChange, onDismiss });
    onValueChange({}, new Date(2030, 5, 8, 23, 59));
    expect(onPick).toHaveBeenCalledWith('2030-06-08');
  });
});

test('printing makes a white US Letter PDF, and keeps the name out of its path', async () => {
  generatePDF.mockResolvedValue({ filePath: '/cache/1.pdf' });
  await print({ name: '../Tools 1/2 off', html: '<p>Sign</p>' });
  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Sign</p>',
    width: 612,
    height: 792,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
    padding: 29,
  });
  expect(Printer.print).toHaveBeenCalledWith({
    filePath: '/cache/1.pdf',
    jobName: '../Tools 1/2 off',
  });
});

test.each([
  ['ios', { message: 'My route', url: 'https://example.com/s/1' }],
  ['android', { message: 'My route\nhttps://example.com/s/1' }],
])('sharing on %s carries the link', async (os, content) => {
  Platform.OS = os;
  jest.spyOn(Share, 'share').mockResolvedValue({});
  await share({ message: 'My route', url: 'https://example.com/s/1' });
  expect(Share.share).toHaveBeenLastCalledWith(content);
});

test('the keychain keeps an entry for each key on this phone, and reports a failed write', async () => {
  getGenericPassword.mockImplementation(
    async ({ service }) => service === 'session' && { password: 'token' },
  );
  expect(await keychain.getItem('session')).toBe('token');
  expect(await keychain.getItem('other')).toBeNull();

  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.setItem('session', 'new')).rejects.toThrow('did not store');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'new', {
    service: 'session',
    accessible: 'thisDeviceOnly',
  });
});

test('a keychain read is retried after a transient error', async () => {
  getGenericPassword
    .mockRejectedValueOnce(new Error('Keystore is busy'))
    .mockResolvedValueOnce({ password: 'token' });
  expect(await keychain.getItem('session')).toBe('token');
});

test('a keychain read rejects after a persistent error', async () => {
  getGenericPassword.mockRejectedValue(new Error('Key was invalidated'));
  await expect(keychain.getItem('session')).rejects.toThrow('Key was invalidated');
});

test('the connection is reported when it changes, without polling another service', () => {
  const listener = jest.fn();
  onConnectionChange(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [null, true, false, false, true].forEach(isConnected => report({ isConnected }));
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['the native module of that name', { status: jest.fn() }],
  ['null where there is no module', undefined],
])('billing is %s', (_name, Billing) => {
  jest.isolateModules(() => {
    require('react-native').NativeModules.Billing = Billing;
    expect(require('../../src/device/native/billing').billing).toBe(Billing ?? null);
  });
});
