import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraStatus } from '@application/scan/camera';
import { LOCATIONS } from '@domain/inventory/location';
import { hideToast, showToast } from '@presentation/base/feedback/toast';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { useSession } from '@presentation/base/hooks/use-session';
import { Screen } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { ScanProgress } from './scan-progress';
import { selectNotice } from './select-notice';
import { ShutterBar } from './shutter-bar';
import { SnapNotice } from './snap-notice';
import { useRemainingScanCount, useScan } from './use-scan';
import { Viewfinder } from './viewfinder';

export function SnapScreen({ navigation, route }: StackScreenProps<'Snap'>): ReactElement {
  const [openDraft] = useState(useSession().review.draft.getState);
  const [location, setLocation] = useState(route.params?.location ?? openDraft?.location ?? 'fridge');
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [scan, { startScan, retryScan, cancelScan }] = useScan();
  const remainingScanCount = useRemainingScanCount();
  const notice = selectNotice({ scan, cameraStatus, isOnline: useIsOnline(), remainingScanCount });
  const photo = scan.status === 'analyzing' ? scan.photo : null;

  // A toast from the previous screen would cover the controls.
  useEffect(hideToast, []);

  useEffect(() => {
    if (scan.status !== 'done') return;
    navigation.popTo('Review');
    if (scan.detectionCount === 0 && openDraft?.rows.length) showToast(strings.review.emptyTitle);
  }, [scan, openDraft, navigation]);

  return (
    <Screen
      header={
        <StackHeader
          title={strings.screenTitles.Snap}
          dismissal="close"
          action={
            <Text variant="caption" color="muted" align="right">
              {strings.snap.describeScansLeft(remainingScanCount)}
            </Text>
          }
        />
      }
    >
      {notice && (
        <SnapNotice
          type={notice}
          onRetry={() => retryScan(location)}
          onRetake={cancelScan}
          onPick={() => startScan('pickPhoto', location)}
          onAddManually={() => navigation.replace('AddItem', { location })}
        />
      )}
      {/* The preview stays mounted behind a notice, to report a permission that is granted later. */}
      <View aria-hidden={notice !== null} style={notice ? styles.hidden : styles.camera}>
        <Viewfinder
          photo={photo}
          isTorchOn={isTorchOn && !photo && !notice}
          onStatusChange={setCameraStatus}
        />
        {photo && <ScanProgress onCancel={cancelScan} />}
        {!photo && !notice && (
          <>
            <SegmentedControl
              label={strings.item.location}
              options={LOCATIONS}
              optionLabels={strings.terms.locations}
              value={location}
              onChange={setLocation}
            />
            <ShutterBar
              canCapture={cameraStatus === 'ready' && scan.status === 'idle'}
              isTorchOn={isTorchOn}
              onCapture={() => startScan('capturePhoto', location)}
              onPick={() => startScan('pickPhoto', location)}
              onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  // On iOS, `display: none` would unmount the native camera view.
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
