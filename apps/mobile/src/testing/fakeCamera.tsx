import { Component, useCallback, useState } from 'react';
import { View } from 'react-native';

type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Replaces expo-camera in every test. */
export const fakeCamera = {
  permission: 'granted' as PermissionStatus,
  /** What the user answers in the system's permission dialog. */
  permissionAnswer: 'granted' as PermissionStatus,
  takePicture: jest.fn<Promise<{ uri: string }>, [object]>(),
  reset() {
    let pictureCount = 0;
    this.permission = 'granted';
    this.permissionAnswer = 'granted';
    this.takePicture.mockReset();
    this.takePicture.mockImplementation(async () => ({ uri: `camera-photo-${++pictureCount}` }));
  },
};

export function useCameraPermissions() {
  const [permission, setPermission] = useState<{ status: PermissionStatus } | null>(null);
  const getPermission = useCallback(
    async () => setPermission({ status: fakeCamera.permission }),
    [],
  );
  async function requestPermission() {
    fakeCamera.permission = fakeCamera.permissionAnswer;
    await getPermission();
  }
  return [permission, requestPermission, getPermission];
}

export class CameraView extends Component<{ onCameraReady(): void }> {
  takePictureAsync = (options: object) => fakeCamera.takePicture(options);

  private startTimer?: ReturnType<typeof setImmediate>;

  override componentDidMount() {
    this.startTimer = setImmediate(() => this.props.onCameraReady());
  }

  override componentWillUnmount() {
    clearImmediate(this.startTimer);
  }

  override render() {
    return <View testID="camera" {...this.props} />;
  }
}
