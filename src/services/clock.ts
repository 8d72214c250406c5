export interface Clock {
  /** Milliseconds since 1970 by the device's clock, which its owner can set to anything. */
  now(): number;
  /** Minutes east of UTC in the device's zone at this moment. */
  utcOffset(): number;
  /** Runs `task` once after `delay` milliseconds, and returns what cancels it. */
  after(delay: number, task: () => void): () => void;
  /** Only a clock that knows when it has been set has this. The state also looks at the time every minute. */
  onMoved?(listener: () => void): () => void;
}

/** `Clock.after` on the JavaScript engine's own timers. */
export const afterTimeout: Clock['after'] = (delay, task) => {
  const timer = setTimeout(task, delay);
  return () => clearTimeout(timer);
};
