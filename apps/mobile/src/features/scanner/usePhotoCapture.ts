import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { usePhotoPicker } from '@/media';
import { MAX_QUEUED_SCANS, QueueFullError, useQueueActions, useQueuedScans } from '@/scans';
import { useServices } from '@/services';
import { useProfile } from '@/session';
import { StorageError } from '@/storage';

export type CaptureProblem = 'queueFull' | 'storageFull' | 'cameraFailed' | 'unreadablePhoto';

type PhotoSource = () => Promise<string | null>;

interface PhotoCapture {
  isCompressing: boolean;
  problem: CaptureProblem | null;
  dismissProblem(): void;
  captureFromCamera(takePicture: PhotoSource): void;
  captureFromGallery(): void;
}

function classifyProblem(error: unknown, sourceProblem: CaptureProblem): CaptureProblem {
  if (error instanceof QueueFullError) return 'queueFull';
  return error instanceof StorageError ? 'storageFull' : sourceProblem;
}

/** Takes or picks one photo at a time, compresses it and adds it to the scan queue. */
export function usePhotoCapture(onQueued: (itemId: string) => void): PhotoCapture {
  const navigation = useNavigation();
  const { photos } = useServices();
  const { addPhoto } = useQueueActions();
  const scansLeft = useProfile().planState.scans.remaining;
  const queuedCount = useQueuedScans().length;
  // A ref, because the second press of a double tap arrives before the next render.
  const isCapturing = useRef(false);
  const [isCompressing, setIsCompressing] = useState(false);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);

  async function queuePhoto(getUri: PhotoSource, sourceProblem: CaptureProblem): Promise<void> {
    if (isCapturing.current) return;
    isCapturing.current = true;
    try {
      const uri = await getUri();
      if (!uri) return;
      setIsCompressing(true);
      onQueued((await addPhoto(await photos.compressPhoto(uri))).id);
    } catch (error) {
      setProblem(classifyProblem(error, sourceProblem));
    } finally {
      isCapturing.current = false;
      setIsCompressing(false);
    }
  }

  function startCapture(getUri: PhotoSource, sourceProblem: CaptureProblem): void {
    if (scansLeft === 0) navigation.navigate('Plans', { reachedLimit: 'scans' });
    else if (queuedCount >= MAX_QUEUED_SCANS) setProblem('queueFull');
    else void queuePhoto(getUri, sourceProblem);
  }

  const pickPhoto = usePhotoPicker('scan', (uri) => queuePhoto(async () => uri, 'unreadablePhoto'));

  return {
    isCompressing,
    problem,
    dismissProblem: () => setProblem(null),
    captureFromCamera: (takePicture) => startCapture(takePicture, 'cameraFailed'),
    captureFromGallery: () => startCapture(pickPhoto, 'unreadablePhoto'),
  };
}
