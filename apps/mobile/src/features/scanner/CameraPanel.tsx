import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground, useServices } from '@/services';

import { CameraNotice } from './CameraNotice';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

/** Shows the viewfinder, or why the camera cannot be used. */
export function CameraPanel(props: Omit<ViewfinderProps, 'isActive' | 'onError'>): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { openDeviceSettings } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // The user may be returning from the phone's settings.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  const allowAction = { label: t('camera.allow'), onPress: requestPermission };
  const settingsAction = { label: t('camera.openSettings'), onPress: openDeviceSettings };
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => setHasCameraFailed(false),
  };

  if (permission?.status === 'undetermined') {
    return <CameraNotice {...props} reason="undetermined" action={allowAction} />;
  }
  if (permission?.status === 'denied') {
    // Android asks again after a first refusal, and after "Only this time" has lapsed.
    const actions = permission.canAskAgain
      ? { action: allowAction, secondaryAction: settingsAction }
      : { action: settingsAction };
    return <CameraNotice {...props} {...actions} reason="denied" />;
  }
  if (hasCameraFailed) return <CameraNotice {...props} reason="failed" action={retryAction} />;

  return (
    <Viewfinder
      {...props}
      isActive={permission !== null && isFocused && isForeground}
      onError={() => setHasCameraFailed(true)}
    />
  );
}
