import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneStateStore } from '../fakes/phoneState';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';

export function PhotoSection({ state }: { state: PhoneStateStore }): ReactNode {
  const { isCameraDenied, isPhotoLibraryDenied, pickedPhotoCount, isPickingOwnPhotos } =
    useStore(state);
  return (
    <section>
      <h2>Photos</h2>
      <PanelToggle
        label="Camera denied"
        isOn={isCameraDenied}
        onChange={(isOn) => state.setState({ isCameraDenied: isOn })}
      />
      <PanelToggle
        label="Photo library denied"
        isOn={isPhotoLibraryDenied}
        onChange={(isOn) => state.setState({ isPhotoLibraryDenied: isOn })}
      />
      <PanelToggle
        label="Pick files from this computer"
        isOn={isPickingOwnPhotos}
        onChange={(isOn) => state.setState({ isPickingOwnPhotos: isOn })}
      />
      <PanelSelect
        label="Sample pictures per pick"
        options={[0, 1, 2, 3, 4, 5, 6]}
        value={pickedPhotoCount}
        onChange={(count) => state.setState({ pickedPhotoCount: count })}
      />
    </section>
  );
}
