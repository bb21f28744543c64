import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const ICONS = `<rect y="8" width="3" height="4" rx="1"/><rect x="5" y="6" width="3" height="6" rx="1"/>
  <rect x="10" y="3" width="3" height="9" rx="1"/><rect x="15" width="3" height="12" rx="1"/>
  <rect x="27.5" y=".5" width="22" height="11" rx="3.5" fill="none" stroke="black"/>
  <rect x="29" y="2" width="19" height="8" rx="2"/><rect x="51" y="4" width="1.5" height="4" rx="1"/>`;

function toMaskImage(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="56" height="14">${content}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

function formatCurrentTime() {
  return new Date().toTimeString().slice(0, 5);
}

/** The phone's home indicator, and its status bar, drawn as masks that invert what is behind them. */
export default function StatusBar() {
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, []);

  const clock = `<text y="12.5" font-family="Inter, system-ui, sans-serif" font-size="15" font-weight="600">${time}</text>`;
  return createPortal(
    <>
      <div className="system-bar" style={{ left: 32, maskImage: toMaskImage(clock) }} />
      <div className="system-bar" style={{ right: 24, maskImage: toMaskImage(ICONS) }} />
      <div className="system-bar home-indicator" />
    </>,
    document.body,
  );
}
