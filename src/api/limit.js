/** The limit for a question to the phone. */
const READ_LIMIT_MS = 2000;

/** The disk gets longer. It may be slow just after a start, and giving up on it costs more. */
export const DISK_LIMIT_MS = 5000;

/** Rejects when `work` takes too long, so that nothing outside the app can freeze it. */
export function limited(work, millis = READ_LIMIT_MS) {
  let timer;
  const limit = new Promise((_, reject) => {
    const timeout = () =>
      reject(Object.assign(new Error("No answer in time"), { code: "timeout" }));
    timer = setTimeout(timeout, millis);
  });
  return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}
