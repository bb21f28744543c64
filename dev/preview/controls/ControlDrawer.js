import { createPortal } from 'react-dom';

import ControlPanel from './ControlPanel';

/** On a narrow window the controls open over the app, from a handle at its edge. */
export default function ControlDrawer({ preview }) {
  return createPortal(
    <>
      <button className="drawer-handle" popoverTarget="drawer" aria-label="Preview controls" />
      <div id="drawer" popover="auto">
        <ControlPanel preview={preview} />
      </div>
    </>,
    document.body,
  );
}
