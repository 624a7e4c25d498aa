import {useContext} from 'react';
import {OfflineNotice} from '../account/OfflineNotice';
import {Screen, ScreenBannerContext} from '../ui/screen/Screen';

/** A Screen whose only banner is OfflineNotice: profile edits are never queued, and stay allowed after a lapse. */
export function ProfileFrame(screenProps) {
  const hasBanner = Boolean(useContext(ScreenBannerContext));
  return (
    <ScreenBannerContext value={hasBanner && <OfflineNotice />}>
      <Screen {...screenProps} />
    </ScreenBannerContext>
  );
}
