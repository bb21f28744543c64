import { useState } from 'react';

import Choice from './controls/Choice';
import ControlPanel from './controls/ControlPanel';

const SCREEN_HEIGHTS = { 320: 640, 390: 844, 430: 932 };

/** The app runs in an iframe, so that its window size and its dialogs are those of the phone. */
export default function Workbench() {
  const [preview, setPreview] = useState(null);
  const [width, setWidth] = useState(390);
  const [colorScheme, setColorScheme] = useState('light dark');

  return (
    <main className="workbench">
      <iframe
        title="Cedo"
        src="/?phone"
        style={{ width, height: SCREEN_HEIGHTS[width], colorScheme }}
        onLoad={({ target }) => setPreview(target.contentWindow.cedoPreview)}
      />
      {preview && (
        <ControlPanel preview={preview}>
          <section>
            <h2>Screen</h2>
            <Choice
              label="Width"
              options={{ 320: 320, 390: 390, 430: 430 }}
              value={width}
              onChange={setWidth}
            />
            <Choice
              label="Theme"
              options={{ System: 'light dark', Light: 'light', Dark: 'dark' }}
              value={colorScheme}
              onChange={setColorScheme}
            />
          </section>
        </ControlPanel>
      )}
    </main>
  );
}
