import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type { CameraPreviewProps } from '~/services/Camera';
import type { CalendarProps } from '~/services/DatePicker';

export function createFakeCameraPreview(takePhoto: () => Promise<string>) {
  return function FakeCameraPreview({ ref, isTorchOn, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <View testID="camera-preview" aria-checked={isTorchOn} />;
  };
}

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('calendar'), '2027-01-05')`. */
export function FakeCalendar({ value, onChange }: CalendarProps) {
  return <TextInput testID="calendar" value={value} onChangeText={onChange} />;
}
