const SystemDate = Date;
let offsetMs = 0;

const ShiftedDate = new Proxy(SystemDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [target.now() + offsetMs], newTarget),
  get: (target, property) =>
    property === 'now' ? () => target.now() + offsetMs : target[property],
});

/** Shifts `Date` for the whole program. Time keeps running, and timers are unaffected. */
export function setClockOffset(milliseconds) {
  offsetMs = Math.round(milliseconds);
  globalThis.Date = ShiftedDate;
}

export function getClockOffset() {
  return offsetMs;
}

/** Makes `Date` read `time` now. */
export function setClock(time) {
  setClockOffset(new SystemDate(time).getTime() - SystemDate.now());
}
