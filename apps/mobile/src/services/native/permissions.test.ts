import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { createPermissionService } from './permissions';

jest.mock('expo-camera');
jest.mock('./notifications', () => ({}));

const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = jest.mocked(Camera);

function createResponse(status: string, canAskAgain = true) {
  return { status, canAskAgain, granted: status === 'granted' } as PermissionResponse;
}

afterEach(() => jest.clearAllMocks());

it('does not prompt for a granted permission', async () => {
  getCameraPermissionsAsync.mockResolvedValue(createResponse('granted'));

  expect(await createPermissionService().requestPermission('camera')).toBe('granted');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the answer to the prompt', async () => {
  getCameraPermissionsAsync.mockResolvedValue(createResponse('undetermined'));
  requestCameraPermissionsAsync.mockResolvedValue(createResponse('denied'));

  expect(await createPermissionService().requestPermission('camera')).toBe('denied');
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'reports "denied" with canAskAgain: %s at launch as "%s"',
  async (canAskAgain, expectedStatus) => {
    getCameraPermissionsAsync.mockResolvedValue(createResponse('denied', canAskAgain));

    expect(await createPermissionService().getStatus('camera')).toBe(expectedStatus);
  },
);

it('reports "denied" after the user refuses a prompt that could be repeated', async () => {
  const permissions = createPermissionService();
  getCameraPermissionsAsync.mockResolvedValue(createResponse('denied'));
  requestCameraPermissionsAsync.mockResolvedValue(createResponse('denied'));

  await permissions.requestPermission('camera');

  expect(await permissions.getStatus('camera')).toBe('denied');
});
