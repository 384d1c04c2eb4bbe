import { useRef, useState, type ReactElement, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Recording } from '@/domain/recording';
import { useServices } from '@/services/ServicesProvider';
import { showInfo } from '@/ui/toast';

import { useExclusiveTask } from '../../files/useExclusiveTask';
import { useSaveFile } from '../../files/useSaveFile';
import type { RecordingViewHandle } from '../RecordingView';
import { GraphPicture, type GraphPictureProps } from './GraphPicture';

const IMAGE_LOAD_TIMEOUT_MS = 5000;

export interface LiveGraphSaver {
  /** The caller passes it to the `RecordingView` whose chart is saved. */
  recordingViewRef: RefObject<RecordingViewHandle | null>;
  /** Saves the samples and a picture of the chart as one file. Shows the result as a toast. */
  saveGraph: (recording: Recording) => void;
  isSaving: boolean;
  /** Not null during a capture. The caller renders it behind opaque content. */
  picture: ReactElement | null;
}

export function useSaveLiveGraph(): LiveGraphSaver {
  const recordingViewRef = useRef<RecordingViewHandle>(null);
  const { captureView } = useServices();
  const { saveFile } = useSaveFile();
  const { runTask } = useExclusiveTask();
  const [isSaving, setIsSaving] = useState(false);
  const [pictureProps, setPictureProps] = useState<GraphPictureProps | null>(null);

  async function capturePicture(recording: Recording): Promise<Uint8Array> {
    if (recordingViewRef.current === null) throw new Error('graph picture failed: RecordingView is not mounted');
    const image = await recordingViewRef.current.exportImage();
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const view = await new Promise<View>((onLoad, onError) => {
        const message = `graph picture failed: no load event after ${IMAGE_LOAD_TIMEOUT_MS} ms`;
        timer = setTimeout(() => onError(new Error(message)), IMAGE_LOAD_TIMEOUT_MS);
        setPictureProps({ recording, image, onLoad, onError });
      });
      return await captureView(view);
    } finally {
      clearTimeout(timer);
      setPictureProps(null);
    }
  }

  async function saveRecording(recording: Recording): Promise<void> {
    setIsSaving(true);
    // The samples leave the rolling window, so they are saved even when the picture fails.
    const [capture] = await Promise.allSettled([capturePicture(recording)]);
    const png = capture.status === 'fulfilled' ? capture.value : undefined;
    const file = await saveFile({ kind: 'graph', recording }, { png, namePrefix: 'Live graph' });
    if (file && !png) showInfo('Saved without the picture', `The values are in “${file.name}”.`);
    setIsSaving(false);
  }

  return {
    recordingViewRef,
    saveGraph: (recording) => runTask(() => saveRecording(recording)),
    isSaving,
    picture: pictureProps && <GraphPicture {...pictureProps} />,
  };
}
